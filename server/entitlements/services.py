"""The entitlement check: store selection, the deadline and the rule for premium."""

from concurrent.futures import ThreadPoolExecutor
from functools import cache

from django.conf import settings
from django.utils import timezone
from django.utils.module_loading import import_string

from entitlements.verifier import ReceiptVerifier, StoreUnavailableError, Subscription

MAX_CONCURRENT_CHECKS = 32


def find_premium_subscription(platform: str, receipt: str) -> Subscription | None:
    """Return the unexpired premium subscription of `receipt` that lasts longest, if any.

    Raises StoreUnavailableError without a verdict within STORE_TIMEOUT_SECONDS.
    """
    # A socket timeout bounds neither DNS nor a series of requests, and Apple's client has a fixed
    # one of 30 s. Waiting on another thread bounds the whole check.
    future = get_executor(platform).submit(_fetch_subscriptions, platform, receipt)
    try:
        subscriptions = future.result(settings.STORE_TIMEOUT_SECONDS)
    except StoreUnavailableError:
        raise
    except Exception as error:
        future.cancel()
        raise StoreUnavailableError(type(error).__name__) from error

    now = timezone.now()
    premium_subscriptions = (
        subscription
        for subscription in subscriptions
        if subscription.product_id in settings.PREMIUM_PRODUCT_IDS and subscription.expires_at > now
    )
    return max(premium_subscriptions, key=lambda item: item.expires_at, default=None)


@cache
def get_verifier(class_path: str) -> ReceiptVerifier:
    verifier: ReceiptVerifier = import_string(class_path)()
    return verifier


def _fetch_subscriptions(platform: str, receipt: str) -> list[Subscription]:
    return get_verifier(settings.RECEIPT_VERIFIERS[platform]).fetch_subscriptions(receipt)


@cache
def get_executor(platform: str) -> ThreadPoolExecutor:
    """Return the platform's own pool, so that one store's outage cannot starve the other."""
    return ThreadPoolExecutor(MAX_CONCURRENT_CHECKS, thread_name_prefix=f"store-{platform}")
