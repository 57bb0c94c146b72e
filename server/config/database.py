"""Translation of DATABASE_URL to Django's DATABASES setting."""

import re

import environ
from django.core.exceptions import ImproperlyConfigured

CONNECT_TIMEOUT_SECONDS = 3
CONNECTION_MAX_AGE_SECONDS = 300
DATABASE_URL_PATTERN = re.compile(
    r"mysql://([^/?#]*@)?([^/?#@:]+|\[[\w:]+\])(:\d+)?/[^?#@]+(\?.*)?"
)


def build_database_settings(database_url: str) -> dict[str, dict[str, object]]:
    if not DATABASE_URL_PATTERN.fullmatch(database_url):
        raise ImproperlyConfigured(
            "DATABASE_URL must have the form mysql://USER:PASSWORD@HOST:PORT/NAME, with reserved "
            "characters in PASSWORD percent-encoded."
        )
    database = environ.Env.db_url_config(database_url)
    timeouts = {
        "connect_timeout": CONNECT_TIMEOUT_SECONDS,
        # 0 is unlimited, which migrations and dataset loads need.
        "read_timeout": environ.Env().int("DATABASE_READ_TIMEOUT_SECONDS", default=0),
    }
    return {
        "default": {
            **database,
            "CONN_MAX_AGE": CONNECTION_MAX_AGE_SECONDS,
            "CONN_HEALTH_CHECKS": True,
            "OPTIONS": timeouts | database.get("OPTIONS", {}),
        }
    }
