from datetime import UTC, datetime

from entitlements.verifier import Subscription


class DevelopmentVerifier:
    """Accepts the billing stand-in's receipts: `dev:<productId>:<ISO expiry>`."""

    def fetch_subscriptions(self, receipt: str) -> list[Subscription]:
        try:
            scheme, product_id, expiry = receipt.split(":", maxsplit=2)
            expires_at = datetime.fromisoformat(expiry).astimezone(UTC)
        except (ValueError, OverflowError):
            return []
        return [Subscription(product_id, expires_at)] if scheme == "dev" else []
