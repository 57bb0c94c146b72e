from pathlib import Path

import pytest
import schemathesis
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from dev.backend.fake import create_app

OPENAPI_PATH = Path(__file__).parents[3] / "server" / "openapi.yaml"
VALID_RECEIPT = "dev:app.sukun.premium.yearly:2100-01-01T00:00:00.000Z"


@pytest.fixture
def fake_client():
    return create_app().test_client()


@pytest.mark.parametrize(
    ("method", "path", "parameters", "expected_status"),
    [
        ("GET", "/geocode", {"query": {"q": "o"}}, 200),
        ("GET", "/geocode", {"query": {"q": "LHR"}}, 200),
        ("GET", "/geocode", {"query": {"q": "zzz"}}, 404),
        ("GET", "/geocode", {"query": {"q": ""}}, 400),
        ("GET", "/mosques", {"query": {"lat": 90, "lon": -79.38}}, 200),
        ("GET", "/mosques", {"query": {"lat": "nan", "lon": 0}}, 400),
        (
            "POST",
            "/entitlement/check",
            {"body": {"platform": "ios", "receipt": VALID_RECEIPT}},
            200,
        ),
        ("POST", "/entitlement/check", {"body": {"platform": "ios", "receipt": "other"}}, 200),
        ("POST", "/entitlement/check", {"body": {}}, 400),
    ],
)
def test_replies_conform_to_the_openapi_file(method, path, parameters, expected_status):
    schema = schemathesis.openapi.from_path(OPENAPI_PATH)
    schema.app = create_app()
    case = schema[path][method].Case(**parameters)

    response = case.call_and_validate(checks=[status_code_conformance, response_schema_conformance])

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("mode", "expected_status", "expected_body"),
    [
        ("error", 500, {"code": "server_error", "message": "Simulated failure."}),
        ("malformed", 200, {"unexpected": True}),
        ("empty", 200, []),
    ],
)
def test_replies_according_to_the_mode(fake_client, mode, expected_status, expected_body):
    fake_client.put("/mode", json={"mode": mode})

    response = fake_client.get("/mosques?lat=0&lon=0")

    assert (response.status_code, response.json) == (expected_status, expected_body)


def test_the_timeout_mode_outlasts_the_timeout_of_the_app(fake_client, monkeypatch):
    delays = []
    monkeypatch.setattr("time.sleep", delays.append)
    fake_client.put("/mode", json={"mode": "timeout"})

    fake_client.get("/mosques?lat=0&lon=0")

    assert delays == [10]


def test_rejects_an_unknown_mode(fake_client):
    assert fake_client.put("/mode", json={"mode": "slow"}).status_code == 400


def test_stays_healthy_in_the_error_mode(fake_client):
    fake_client.put("/mode", json={"mode": "error"})

    assert fake_client.get("/health").status_code == 200


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("http://localhost:5173", True), ("http://other.example", False)]
)
def test_allows_only_the_local_preview_origin(fake_client, origin, is_allowed):
    response = fake_client.get("/geocode", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed
