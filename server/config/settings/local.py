"""Settings for a developer's machine: tests, type checks and code generation."""

import os

from config.database import build_database_settings
from config.settings.base import *  # noqa: F403

SECRET_KEY = "insecure-local-key"
# 10.0.2.2 is the host machine as seen from the Android emulator.
ALLOWED_HOSTS = ["localhost", "127.0.0.1", "10.0.2.2"]
DATABASES = build_database_settings(
    os.environ.get("DATABASE_URL") or "mysql://root@127.0.0.1:3306/sukun"
)
