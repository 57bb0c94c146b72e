import pytest

from entitlements.services import get_executor, get_verifier


@pytest.fixture
def check_receipt(client):
    def post_receipt(platform, receipt):
        body = {"platform": platform, "receipt": receipt}
        return client.post("/entitlement/check", body, content_type="application/json")

    yield post_receipt
    # A check that missed its deadline must finish while the fake store is still configured.
    for platform in ("ios", "android"):
        get_executor(platform).shutdown()
    get_executor.cache_clear()
    get_verifier.cache_clear()
