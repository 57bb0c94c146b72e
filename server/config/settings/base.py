"""Settings shared by every environment."""

import environ

env = environ.Env()

INSTALLED_APPS = ["rest_framework", "drf_spectacular", "core", "places", "mosques", "entitlements"]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "core.middleware.limit_request_body",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False
DATA_UPLOAD_MAX_MEMORY_SIZE = 64 * 1024

# Holds only the throttle's counters, in the memory of each worker process.
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.locmem.LocMemCache",
        "OPTIONS": {"MAX_ENTRIES": 10_000},
    }
}

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": [],
    "DEFAULT_PERMISSION_CLASSES": [],
    "UNAUTHENTICATED_USER": None,
    "DEFAULT_PARSER_CLASSES": ["core.parsers.DepthLimitedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "URL_FORMAT_OVERRIDE": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_THROTTLE_CLASSES": ["rest_framework.throttling.AnonRateThrottle"],
    "DEFAULT_THROTTLE_RATES": {"anon": env.str("THROTTLE_RATE", default="1200/minute")},
    "NUM_PROXIES": env.int("TRUSTED_PROXY_COUNT", default=1),
    "EXCEPTION_HANDLER": "core.errors.handle_api_exception",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Sukun API",
    "DESCRIPTION": "Geocoding, mosque search and receipt verification. No request is stored.",
    "VERSION": "1.0.0",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "core.log_formatter.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "django": {"handlers": [], "level": "ERROR"},
        "django.server": {"handlers": [], "level": "INFO", "propagate": True},
        "gunicorn.access": {"handlers": [], "level": "INFO", "propagate": True},
        "gunicorn.error": {"handlers": [], "level": "INFO", "propagate": True},
        # urllib3's warnings quote the request URL, whose path holds a Google Play token.
        "urllib3": {"level": "CRITICAL"},
    },
}

APPLICATION_ID = "app.sukun"
PREMIUM_PRODUCT_IDS = ("app.sukun.premium.monthly", "app.sukun.premium.yearly")
RECEIPT_VERIFIERS = {
    "ios": "entitlements.apple.AppleVerifier",
    "android": "entitlements.google.GoogleVerifier",
}
# Leaves 2 s of the app's 8 s timeout for the network.
STORE_TIMEOUT_SECONDS = 6.0

APPLE_APP_ID: int | None = env.int("APPLE_APP_ID", default=None)
APPLE_ISSUER_ID: str = env.str("APPLE_ISSUER_ID", default="")
APPLE_KEY_ID: str = env.str("APPLE_KEY_ID", default="")
APPLE_PRIVATE_KEY_PATH: str = env.str("APPLE_PRIVATE_KEY_PATH", default="")
APPLE_ROOT_CERTIFICATE_PATHS: list[str] = env.list("APPLE_ROOT_CERTIFICATE_PATHS", default=[])
GOOGLE_SERVICE_ACCOUNT_PATH: str = env.str("GOOGLE_SERVICE_ACCOUNT_PATH", default="")
