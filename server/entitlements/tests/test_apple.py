import ssl
import threading
from urllib.parse import urlsplit

import pytest
import requests
from werkzeug import Response

from entitlements.tests.apple_signing import (
    YEAR_2021_MILLISECONDS,
    YEAR_2100_MILLISECONDS,
    AppleSigner,
)
from entitlements.tests.expected_results import NOT_PREMIUM, PREMIUM

ACTIVE, EXPIRED, BILLING_RETRY, GRACE_PERIOD, REVOKED = 1, 2, 3, 4, 5
PRODUCTION_PATH = "/api.storekit.apple.com/inApps/v1/subscriptions/1000"
SANDBOX_PATH = "/api.storekit-sandbox.apple.com/inApps/v1/subscriptions/1000"

signer = AppleSigner()


@pytest.fixture(autouse=True)
def configure_fake_app_store(settings, tmp_path, monkeypatch, httpserver):
    signer.configure_settings(settings, tmp_path)

    # The library's client has no parameter for its address.
    send_request = requests.request

    def redirect_request(method, url, **options):
        parts = urlsplit(url)
        return send_request(method, httpserver.url_for(parts.netloc + parts.path), **options)

    monkeypatch.setattr(requests, "request", redirect_request)


@pytest.fixture
def serve_status(httpserver):
    def register_response(status, transaction, renewal="", path=PRODUCTION_PATH):
        item = {
            "status": status,
            "signedTransactionInfo": transaction,
            "signedRenewalInfo": renewal,
        }
        httpserver.expect_request(path).respond_with_json({"data": [{"lastTransactions": [item]}]})

    return register_response


def test_grants_premium_for_an_active_subscription(check_receipt, serve_status):
    serve_status(ACTIVE, signer.sign_claims())

    assert check_receipt("ios", signer.sign_claims()).json() == PREMIUM


def test_counts_a_renewal_made_after_the_receipt(check_receipt, serve_status):
    serve_status(ACTIVE, signer.sign_claims())
    old_receipt = signer.sign_claims(expiresDate=YEAR_2021_MILLISECONDS)

    assert check_receipt("ios", old_receipt).json() == PREMIUM


def test_grants_premium_until_the_end_of_the_grace_period(check_receipt, serve_status):
    receipt = signer.sign_claims(expiresDate=YEAR_2021_MILLISECONDS)
    renewal = signer.sign_claims(gracePeriodExpiresDate=YEAR_2100_MILLISECONDS)
    serve_status(GRACE_PERIOD, receipt, renewal)

    assert check_receipt("ios", receipt).json() == PREMIUM


def test_checks_a_sandbox_receipt_in_the_sandbox(check_receipt, serve_status):
    receipt = signer.sign_claims(environment="Sandbox")
    serve_status(ACTIVE, receipt, path=SANDBOX_PATH)

    assert check_receipt("ios", receipt).json() == PREMIUM


@pytest.mark.parametrize("status", [EXPIRED, BILLING_RETRY, REVOKED])
def test_refuses_a_lapsed_or_refunded_subscription(check_receipt, serve_status, status):
    serve_status(status, signer.sign_claims())

    assert check_receipt("ios", signer.sign_claims()).json() == NOT_PREMIUM


def test_refuses_a_transaction_unknown_to_the_store(check_receipt, httpserver):
    error = {"errorCode": 4040010, "errorMessage": "Transaction id not found."}
    httpserver.expect_request(PRODUCTION_PATH).respond_with_json(error, status=404)

    assert check_receipt("ios", signer.sign_claims()).json() == NOT_PREMIUM


@pytest.mark.parametrize(
    ("status", "body"),
    [
        (401, ""),
        (404, '{"errorCode": 4040006, "errorMessage": "Not found. Please try again."}'),
        (429, '{"errorCode": 4290000, "errorMessage": "Rate limit exceeded."}'),
        (500, ""),
        (200, "<html>"),
        (200, "{}"),
    ],
)
def test_returns_503_when_the_store_gives_no_verdict(check_receipt, httpserver, status, body):
    handler = httpserver.expect_request(PRODUCTION_PATH)
    handler.respond_with_data(body, status, content_type="application/json")

    response = check_receipt("ios", signer.sign_claims())

    assert (response.status_code, response.json()["code"]) == (503, "store_unavailable")


def test_returns_503_when_the_status_has_an_untrusted_signature(check_receipt, serve_status):
    serve_status(ACTIVE, AppleSigner().sign_claims())

    assert check_receipt("ios", signer.sign_claims()).status_code == 503


def test_returns_503_at_the_deadline(check_receipt, httpserver, settings, caplog):
    settings.STORE_TIMEOUT_SECONDS = 0.5
    has_replied = threading.Event()

    def delay_response(request):
        has_replied.wait(10)
        return Response(status=500)

    httpserver.expect_request(PRODUCTION_PATH).respond_with_handler(delay_response)

    response = check_receipt("ios", signer.sign_claims())
    has_replied.set()

    assert response.status_code == 503
    assert "TimeoutError" in caplog.text


def test_returns_503_without_an_api_key(check_receipt, settings):
    settings.APPLE_KEY_ID = ""

    assert check_receipt("ios", signer.sign_claims()).status_code == 503


def test_returns_503_when_a_root_certificate_is_not_der(check_receipt, tmp_path, caplog):
    (tmp_path / "root.cer").write_text(ssl.DER_cert_to_PEM_cert(signer.chain[-1]))

    assert check_receipt("ios", signer.sign_claims()).status_code == 503
    assert "root.cer is not a DER certificate" in caplog.text
