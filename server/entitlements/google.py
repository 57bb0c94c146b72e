"""Verification of Google Play purchase tokens through `purchases.subscriptionsv2.get`."""

from datetime import datetime
from functools import partial
from http import HTTPStatus
from urllib.parse import quote

import requests
from django.conf import settings
from google.auth.credentials import TokenState
from google.auth.transport.requests import Request
from google.oauth2.service_account import Credentials

from entitlements.verifier import StoreUnavailableError, Subscription, require_settings

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"
API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
# A canceled subscription stays paid for until its expiry time.
ENTITLED_STATES = (
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
)
INVALID_TOKEN_STATUSES = (
    HTTPStatus.BAD_REQUEST,
    HTTPStatus.NOT_FOUND,
    HTTPStatus.GONE,
    HTTPStatus.REQUEST_URI_TOO_LONG,
)
# This 404 is about the package name, and says nothing about the token.
UNKNOWN_PACKAGE_REASON = "applicationNotFound"


class GoogleVerifier:
    def __init__(self) -> None:
        require_settings(["GOOGLE_SERVICE_ACCOUNT_PATH"])
        self._credentials = Credentials.from_service_account_file(
            settings.GOOGLE_SERVICE_ACCOUNT_PATH, scopes=[API_SCOPE]
        )

    def fetch_subscriptions(self, receipt: str) -> list[Subscription]:
        # Percent-encoding leaves dot segments intact, and they would change the URL's path.
        if receipt in (".", ".."):
            return []
        response = requests.get(
            f"{API_URL}/applications/{settings.APPLICATION_ID}"
            f"/purchases/subscriptionsv2/tokens/{quote(receipt, safe='')}",
            headers={"Authorization": f"Bearer {self._get_access_token()}"},
            timeout=settings.STORE_TIMEOUT_SECONDS,
        )
        is_package_known = UNKNOWN_PACKAGE_REASON not in response.text
        if response.status_code in INVALID_TOKEN_STATUSES and is_package_known:
            return []
        if response.status_code != HTTPStatus.OK:
            raise StoreUnavailableError(f"HTTP {response.status_code}")

        purchase = response.json()
        if purchase["subscriptionState"] not in ENTITLED_STATES:
            return []
        return [
            Subscription(item["productId"], datetime.fromisoformat(item["expiryTime"]))
            for item in purchase["lineItems"]
            # The new plan of a deferred plan change has no expiry time until it starts.
            if "expiryTime" in item
        ]

    def _get_access_token(self) -> str:
        if self._credentials.token_state != TokenState.FRESH:
            self._credentials.refresh(partial(Request(), timeout=settings.STORE_TIMEOUT_SECONDS))
        return str(self._credentials.token)
