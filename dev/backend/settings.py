"""Development settings: CORS for the browser preview, and the stand-in receipt verifier."""

from config.settings.base import MIDDLEWARE
from config.settings.local import *  # noqa: F403
from dev.backend.cors import PREVIEW_ORIGIN_PATTERN

MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [PREVIEW_ORIGIN_PATTERN]
RECEIPT_VERIFIERS = dict.fromkeys(["ios", "android"], "dev.backend.receipts.DevelopmentVerifier")
