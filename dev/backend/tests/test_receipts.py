from datetime import UTC, datetime

import pytest

from dev.backend.receipts import DevelopmentVerifier


def test_reads_the_product_and_expiry():
    subscriptions = DevelopmentVerifier().fetch_subscriptions("dev:yearly:2100-01-01T12:30:00.000Z")

    assert subscriptions == [("yearly", datetime(2100, 1, 1, 12, 30, tzinfo=UTC))]


@pytest.mark.parametrize("receipt", ["dev", "dev:yearly:soon", "store:yearly:2100-01-01T00:00:00Z"])
def test_refuses_other_text(receipt):
    assert DevelopmentVerifier().fetch_subscriptions(receipt) == []
