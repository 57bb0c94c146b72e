import json
import re

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from entitlements.tests.apple_signing import serialize_key
from entitlements.tests.expected_results import NOT_PREMIUM, PREMIUM

TOKENS_PATH = "/v3/applications/app.sukun/purchases/subscriptionsv2/tokens/"
PURCHASE_TOKEN = "abcdef.AO-J1Oz_secret"
PRIVATE_KEY = serialize_key(rsa.generate_private_key(public_exponent=65537, key_size=2048)).decode()


@pytest.fixture(autouse=True)
def configure_fake_play_store(settings, tmp_path, monkeypatch, httpserver):
    service_account = {
        "client_email": "sukun@example.com",
        "private_key": PRIVATE_KEY,
        "token_uri": httpserver.url_for("/token"),
    }
    settings.GOOGLE_SERVICE_ACCOUNT_PATH = tmp_path / "service-account.json"
    settings.GOOGLE_SERVICE_ACCOUNT_PATH.write_text(json.dumps(service_account))
    monkeypatch.setattr("entitlements.google.API_URL", httpserver.url_for("/v3"))
    grant = {"access_token": "granted", "expires_in": 3600}
    httpserver.expect_request("/token", method="POST").respond_with_json(grant)


@pytest.fixture
def purchase_handler(httpserver):
    headers = {"Authorization": "Bearer granted"}
    return httpserver.expect_request(TOKENS_PATH + PURCHASE_TOKEN, headers=headers)


def build_purchase(state, **line_item_fields):
    line_item = {"productId": "app.sukun.premium.monthly", "expiryTime": "2100-01-01T00:00:00.000Z"}
    return {
        "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
        "lineItems": [line_item | line_item_fields],
    }


@pytest.mark.parametrize("state", ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"])
def test_grants_premium_until_the_expiry_time(check_receipt, purchase_handler, state):
    purchase_handler.respond_with_json(build_purchase(state))

    assert check_receipt("android", PURCHASE_TOKEN).json() == PREMIUM


@pytest.mark.parametrize(
    "purchase",
    [
        *map(build_purchase, ["PENDING", "PAUSED", "ON_HOLD", "EXPIRED"]),
        build_purchase("CANCELED", expiryTime="2021-01-01T00:00:00.123456789Z"),
        build_purchase("ACTIVE", productId="app.sukun.other"),
    ],
)
def test_refuses_a_purchase_without_entitlement(check_receipt, purchase_handler, purchase):
    purchase_handler.respond_with_json(purchase)

    assert check_receipt("android", PURCHASE_TOKEN).json() == NOT_PREMIUM


def test_ignores_a_plan_that_has_not_started(check_receipt, purchase_handler):
    purchase = build_purchase("ACTIVE")
    purchase["lineItems"].append({"productId": "app.sukun.premium.yearly"})
    purchase_handler.respond_with_json(purchase)

    assert check_receipt("android", PURCHASE_TOKEN).json() == PREMIUM


@pytest.mark.parametrize("status", [400, 404, 410])
def test_refuses_a_token_that_the_store_rejects(check_receipt, purchase_handler, status):
    purchase_handler.respond_with_json({"error": {"code": status}}, status)

    assert check_receipt("android", PURCHASE_TOKEN).json() == NOT_PREMIUM


@pytest.mark.parametrize(
    "receipt", ["dev:app.sukun.premium.monthly:2100-01-01T00:00:00Z", "..", f"{PURCHASE_TOKEN}?a=b"]
)
def test_refuses_text_that_is_not_a_token(check_receipt, purchase_handler, httpserver, receipt):
    purchase_handler.respond_with_json(build_purchase("ACTIVE"))
    httpserver.expect_request(re.compile(TOKENS_PATH)).respond_with_json({}, 400)

    assert check_receipt("android", receipt).json() == NOT_PREMIUM


@pytest.mark.parametrize(
    ("status", "body"),
    [
        *((status, {}) for status in [200, 401, 403, 429, 500]),
        (404, {"error": {"errors": [{"reason": "applicationNotFound"}]}}),
    ],
)
def test_returns_503_when_the_store_gives_no_verdict(check_receipt, purchase_handler, status, body):
    purchase_handler.respond_with_json(body, status)

    assert check_receipt("android", PURCHASE_TOKEN).status_code == 503


def test_reports_an_unreachable_store_without_logging_the_token(
    check_receipt, monkeypatch, closed_port, caplog
):
    monkeypatch.setattr("entitlements.google.API_URL", f"http://127.0.0.1:{closed_port}")

    assert check_receipt("android", PURCHASE_TOKEN).status_code == 503
    assert "ConnectionError" in caplog.text
    assert PURCHASE_TOKEN not in caplog.text


def test_reuses_the_access_token(check_receipt, purchase_handler, httpserver):
    purchase_handler.respond_with_json(build_purchase("ACTIVE"))

    check_receipt("android", PURCHASE_TOKEN)
    check_receipt("android", PURCHASE_TOKEN)

    assert [request.method for request, _ in httpserver.log] == ["POST", "GET", "GET"]
