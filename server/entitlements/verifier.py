"""The contract between the entitlement check and each store's verifier."""

from collections.abc import Iterable
from datetime import datetime
from typing import NamedTuple, Protocol

from django.conf import settings


class Subscription(NamedTuple):
    product_id: str
    expires_at: datetime


class StoreUnavailableError(Exception):
    """The store gave no verdict. The message is logged, so it never quotes a receipt."""


class ReceiptVerifier(Protocol):
    def fetch_subscriptions(self, receipt: str) -> list[Subscription]:
        """Return the subscriptions in good standing, or none when `receipt` is invalid.

        Any exception means that the check could not be made.
        """


def require_settings(names: Iterable[str]) -> None:
    if missing_names := [name for name in names if not getattr(settings, name)]:
        raise StoreUnavailableError(f"{', '.join(missing_names)} not set")
