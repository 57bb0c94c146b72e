"""The release configuration: gunicorn with production settings, in a child process."""

import os
import socket
import subprocess
import sys
from contextlib import closing, contextmanager
from pathlib import Path
from urllib.parse import quote, urlsplit

import jwt
import pytest
import requests
from django.db import connection

from entitlements.tests.apple_signing import DEFAULT_CLAIMS, AppleSigner, tamper_with_claims
from entitlements.tests.expected_results import NOT_PREMIUM

pytestmark = pytest.mark.django_db

SERVER_DIRECTORY = Path(__file__).parents[2]
PRODUCTION_ENVIRONMENT = {
    **{name: value for name, value in os.environ.items() if name != "DJANGO_SETTINGS_MODULE"},
    "SECRET_KEY": "0123456789abcdef" * 4,
    "ALLOWED_HOSTS": "127.0.0.1",
    "DATABASE_URL": "mysql://sukun@127.0.0.1/sukun",
    "GOOGLE_SERVICE_ACCOUNT_PATH": "",
    "WEB_CONCURRENCY": "1",
}
LOAD_BALANCER_HEADERS = {"X-Forwarded-Proto": "https", "Connection": "close"}

signer = AppleSigner()


def run_deployment_check(**variables):
    return subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"],
        cwd=SERVER_DIRECTORY,
        env=PRODUCTION_ENVIRONMENT | variables,
        capture_output=True,
        text=True,
    )


@contextmanager
def run_gunicorn(variables, log_file=None):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        arguments = ["-c", "python:config.gunicorn", "--bind", f"fd://{listener.fileno()}"]
        process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", *arguments],
            cwd=SERVER_DIRECTORY,
            # The server is its own proxy, so that no request can reach a real store.
            env=PRODUCTION_ENVIRONMENT | variables | {"https_proxy": base_url, "no_proxy": ""},
            pass_fds=[listener.fileno()],
            stdout=log_file,
            stderr=log_file,
        )
    try:
        yield base_url
    finally:
        process.terminate()
        process.wait()


def send_request(url, body=None):
    method = "POST" if body else "GET"
    return requests.request(method, url, json=body, headers=LOAD_BALANCER_HEADERS, timeout=60)


@pytest.fixture(scope="module")
def server_variables(committed_datasets, tmp_path_factory):
    database = {
        name: quote(str(value), safe="") for name, value in connection.settings_dict.items()
    }
    database["PORT"] = database["PORT"] or 3306
    database_url = "mysql://{USER}:{PASSWORD}@{HOST}:{PORT}/{NAME}".format_map(database)
    apple_variables = signer.write_configuration(tmp_path_factory.mktemp("apple"))
    return {"DATABASE_URL": database_url, **apple_variables}


@pytest.fixture(scope="module")
def server_url(server_variables):
    with run_gunicorn(server_variables) as base_url:
        yield base_url


def test_the_deployment_check_is_clean():
    assert run_deployment_check().stdout == "System check identified no issues (0 silenced).\n"


@pytest.mark.parametrize("name", ["SECRET_KEY", "ALLOWED_HOSTS", "DATABASE_URL"])
def test_refuses_to_start_without_a_required_variable(name):
    assert f"Set the {name} environment variable." in run_deployment_check(**{name: ""}).stderr


def test_answers_the_health_probe_over_plain_http(server_url):
    assert requests.get(f"{server_url}/health", timeout=60).json() == {"status": "ok"}


@pytest.mark.parametrize(
    "receipt",
    [
        pytest.param(tamper_with_claims(signer.sign_claims(), quantity=2), id="tampered"),
        pytest.param(signer.sign_claims(bundleId="app.other"), id="wrong bundle"),
        pytest.param(signer.sign_claims(productId="app.sukun.other"), id="wrong product"),
        pytest.param(AppleSigner().sign_claims(), id="untrusted root"),
        pytest.param(jwt.encode(DEFAULT_CLAIMS, None, "none"), id="unsigned"),
        pytest.param(AppleSigner().sign_claims(environment="Xcode"), id="Xcode"),
        pytest.param(AppleSigner().sign_claims(environment="LocalTesting"), id="LocalTesting"),
        pytest.param("dev:app.sukun.premium.monthly:2100-01-01T00:00:00Z", id="dev"),
    ],
)
def test_refuses_a_receipt_that_is_not_genuine(server_url, receipt):
    body = {"platform": "ios", "receipt": receipt}

    assert send_request(f"{server_url}/entitlement/check", body).json() == NOT_PREMIUM


def test_returns_503_for_a_store_that_is_not_configured(server_url):
    body = {"platform": "android", "receipt": "token"}

    assert send_request(f"{server_url}/entitlement/check", body).status_code == 503


def test_returns_json_503_during_a_database_outage(closed_port):
    with run_gunicorn({"DATABASE_URL": f"mysql://sukun@127.0.0.1:{closed_port}/sukun"}) as base_url:
        paths = ["/geocode?q=london", "/mosques?lat=0&lon=0", "/health"]
        responses = [send_request(base_url + path) for path in paths]

    errors = {(response.status_code, response.json()["code"]) for response in responses}
    assert errors == {(503, "database_unavailable")}


def test_returns_json_503_when_the_database_stops_replying(server_url):
    with closing(connection.copy()) as locking_connection:
        locking_connection.cursor().execute("LOCK TABLES core_dataset WRITE")
        response = send_request(f"{server_url}/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


def test_logs_requests_without_their_values(server_variables, tmp_path):
    log_path = tmp_path / "server.log"
    with log_path.open("w") as log_file, run_gunicorn(server_variables, log_file) as base_url:
        send_request(f"{base_url}/geocode?q=Timbuktu")
        send_request(f"{base_url}/unknown?q=Timbuktu")
        send_request(f"{base_url}/mosques?lat=16.77&lon=-3.01")
        send_request(f"{base_url}/entitlement/check", {"platform": "android", "receipt": "s3cret"})
        with socket.create_connection(("127.0.0.1", urlsplit(base_url).port)) as client_socket:
            client_socket.sendall(b"GET /geocode?q=Unescaped Timbuktu HTTP/1.1\r\n\r\n")
            client_socket.recv(4096)

    log = log_path.read_text()
    assert "GET /geocode 200" in log
    assert [value for value in ["Timbuktu", "16.77", "-3.01", "s3cret"] if value in log] == []
