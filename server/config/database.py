"""Translation of DATABASE_URL to Django's DATABASES setting."""

import environ

CONNECT_TIMEOUT_SECONDS = 3
CONNECTION_MAX_AGE_SECONDS = 300


def build_database_settings(database_url: str) -> dict[str, dict[str, object]]:
    database = environ.Env.db_url_config(database_url)
    return {
        "default": {
            **database,
            "CONN_MAX_AGE": CONNECTION_MAX_AGE_SECONDS,
            "CONN_HEALTH_CHECKS": True,
            "OPTIONS": {"connect_timeout": CONNECT_TIMEOUT_SECONDS, **database.get("OPTIONS", {})},
        }
    }
