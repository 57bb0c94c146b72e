"""Development settings: CORS for the browser preview, and the stand-in receipt verifier."""

from config.settings.base import MIDDLEWARE
from config.settings.local import *  # noqa: F403
from config.settings.local import ALLOWED_HOSTS
from dev.backend.addresses import PREVIEW_ORIGIN_PATTERN, SERVER_HOST

ALLOWED_HOSTS = [*ALLOWED_HOSTS, SERVER_HOST]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [PREVIEW_ORIGIN_PATTERN]
RECEIPT_VERIFIERS = dict.fromkeys(["ios", "android"], "dev.backend.receipts.DevelopmentVerifier")
