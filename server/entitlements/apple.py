"""Verification of StoreKit 2 signed transactions against the App Store Server API."""

from datetime import UTC, datetime
from pathlib import Path

from appstoreserverlibrary.api_client import APIError, APIException, AppStoreServerAPIClient
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import SignedDataVerifier, VerificationException
from cryptography.x509 import load_der_x509_certificate
from django.conf import settings

from entitlements.verifier import StoreUnavailableError, Subscription, require_settings

REQUIRED_SETTINGS = (
    "APPLE_APP_ID",
    "APPLE_ISSUER_ID",
    "APPLE_KEY_ID",
    "APPLE_PRIVATE_KEY_PATH",
    "APPLE_ROOT_CERTIFICATE_PATHS",
)
# App Review and TestFlight purchase in the sandbox. The library's other environments, Xcode and
# LocalTesting, skip signature verification and must never be added.
ACCEPTED_ENVIRONMENTS = (Environment.PRODUCTION, Environment.SANDBOX)
ENTITLED_STATUSES = (Status.ACTIVE, Status.BILLING_GRACE_PERIOD)
UNKNOWN_TRANSACTION_ERRORS = (
    APIError.ACCOUNT_NOT_FOUND,
    APIError.INVALID_TRANSACTION_ID,
    APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
    APIError.TRANSACTION_ID_NOT_FOUND,
)


class AppleVerifier:
    def __init__(self) -> None:
        require_settings(REQUIRED_SETTINGS)
        self._clients = [EnvironmentClient(environment) for environment in ACCEPTED_ENVIRONMENTS]

    def fetch_subscriptions(self, receipt: str) -> list[Subscription]:
        for client in self._clients:
            if transaction_id := client.verify_receipt(receipt):
                # A receipt omits later renewals and refunds, so only the current status counts.
                return client.fetch_current_subscriptions(transaction_id)
        return []


class EnvironmentClient:
    """Signature verification and API access for one App Store environment."""

    def __init__(self, environment: Environment) -> None:
        self._signature_verifier = SignedDataVerifier(
            [_read_root_certificate(path) for path in settings.APPLE_ROOT_CERTIFICATE_PATHS],
            # Online checks validate the chain as of now, and would refuse a subscriber whose
            # receipt outlived its signing certificate. Offline checks use the signing date.
            enable_online_checks=False,
            environment=environment,
            bundle_id=settings.APPLICATION_ID,
            app_apple_id=settings.APPLE_APP_ID,
        )
        self._api_client = AppStoreServerAPIClient(
            Path(settings.APPLE_PRIVATE_KEY_PATH).read_bytes(),
            settings.APPLE_KEY_ID,
            settings.APPLE_ISSUER_ID,
            settings.APPLICATION_ID,
            environment,
        )

    def verify_receipt(self, receipt: str) -> str | None:
        """Return the original transaction id if `receipt` is a genuine premium purchase."""
        try:
            transaction = self._signature_verifier.verify_and_decode_signed_transaction(receipt)
        except VerificationException:
            return None
        is_premium = transaction.productId in settings.PREMIUM_PRODUCT_IDS
        return transaction.originalTransactionId if is_premium else None

    def fetch_current_subscriptions(self, transaction_id: str) -> list[Subscription]:
        try:
            response = self._api_client.get_all_subscription_statuses(transaction_id)
        except APIException as error:
            if error.api_error in UNKNOWN_TRANSACTION_ERRORS:
                return []
            raise StoreUnavailableError(f"HTTP {error.http_status_code}") from error
        if response.data is None:
            raise StoreUnavailableError("status response lacks data")
        return [
            self._decode_subscription(item)
            for group in response.data
            for item in group.lastTransactions or []
            if item.status in ENTITLED_STATUSES
        ]

    def _decode_subscription(self, item: LastTransactionsItem) -> Subscription:
        verifier = self._signature_verifier
        transaction = verifier.verify_and_decode_signed_transaction(
            item.signedTransactionInfo or ""
        )
        expiry_milliseconds = transaction.expiresDate
        if item.status == Status.BILLING_GRACE_PERIOD:
            renewal = verifier.verify_and_decode_renewal_info(item.signedRenewalInfo or "")
            expiry_milliseconds = renewal.gracePeriodExpiresDate
        if transaction.productId is None or expiry_milliseconds is None:
            raise StoreUnavailableError("status response lacks productId or an expiry date")
        expires_at = datetime.fromtimestamp(expiry_milliseconds / 1000, UTC)
        return Subscription(transaction.productId, expires_at)


def _read_root_certificate(path: str) -> bytes:
    """Validate the file here, because the library reports a bad root as an invalid receipt."""
    certificate = Path(path).read_bytes()
    try:
        load_der_x509_certificate(certificate)
    except ValueError as error:
        raise StoreUnavailableError(f"{path} is not a DER certificate") from error
    return certificate
