import pytest
from rest_framework.throttling import AnonRateThrottle

from core.log_formatter import RedactingFormatter
from core.models import Dataset

JSON = "application/json"


def summarize_error(response):
    assert list(response.json()) == ["code", "message"]
    return response.status_code, response.json()["code"]


@pytest.fixture
def failing_geocoder(client, monkeypatch):
    def raise_error(query):
        raise ValueError(f"cannot search for {query}")

    monkeypatch.setattr("places.views.search_places", raise_error)
    client.raise_request_exception = False


def test_reports_an_unknown_path(client):
    assert summarize_error(client.get("/unknown")) == (404, "unknown_path")


def test_reports_an_unsupported_method(client):
    assert summarize_error(client.delete("/geocode")) == (405, "method_not_allowed")


def test_reports_an_unknown_host(client):
    response = client.get("/geocode", headers={"Host": "other.example"})

    assert summarize_error(response) == (400, "invalid_request")


@pytest.mark.parametrize(
    ("body", "content_type", "expected_error"),
    [
        pytest.param("{", JSON, (400, "parse_error"), id="malformed"),
        pytest.param("[" * 60_000, JSON, (400, "parse_error"), id="deeply nested"),
        pytest.param("[]", JSON, (400, "invalid_request"), id="not an object"),
        pytest.param('{"platform":"web","receipt":"a"}', JSON, (400, "invalid_request"), id="web"),
        pytest.param(r'{"platform":"\ud800"}', JSON, (400, "invalid_request"), id="surrogate"),
        pytest.param("{}".ljust(65_536), JSON, (400, "invalid_request"), id="64 KB"),
        pytest.param("{}".ljust(65_537), JSON, (413, "body_too_large"), id="over 64 KB"),
        pytest.param("a", "text/plain", (415, "unsupported_media_type"), id="not JSON"),
    ],
)
def test_reports_an_invalid_body(client, body, content_type, expected_error):
    response = client.post("/entitlement/check", body, content_type=content_type)

    assert summarize_error(response) == expected_error


@pytest.mark.parametrize(
    ("forwarded_addresses", "expected_error"),
    [
        pytest.param("192.0.2.1", (429, "throttled"), id="same client"),
        pytest.param("192.0.2.9, 192.0.2.1", (429, "throttled"), id="client-supplied prefix"),
        pytest.param("192.0.2.2", (400, "invalid_request"), id="other client"),
    ],
)
def test_throttles_by_client_address(client, monkeypatch, forwarded_addresses, expected_error):
    monkeypatch.setitem(AnonRateThrottle.THROTTLE_RATES, "anon", "1/minute")
    client.get("/geocode", headers={"X-Forwarded-For": "192.0.2.1"})

    response = client.get("/geocode", headers={"X-Forwarded-For": forwarded_addresses})

    assert summarize_error(response) == expected_error


@pytest.mark.usefixtures("failing_geocoder")
def test_reports_an_unexpected_failure(client):
    assert summarize_error(client.get("/geocode?q=a")) == (500, "server_error")


@pytest.mark.usefixtures("failing_geocoder")
def test_logs_a_traceback_without_the_query(client, caplog):
    caplog.handler.setFormatter(RedactingFormatter())

    client.get("/geocode?q=Timbuktu")

    assert "in raise_error" in caplog.text
    assert "Timbuktu" not in caplog.text


@pytest.mark.usefixtures("real_datasets")
@pytest.mark.parametrize("dataset_name", ["places", "mosques"])
def test_is_unhealthy_until_each_dataset_is_loaded(client, dataset_name):
    Dataset.objects.filter(name=dataset_name).delete()

    assert summarize_error(client.get("/health")) == (503, "dataset_missing")
