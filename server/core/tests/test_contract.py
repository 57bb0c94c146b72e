import io
from pathlib import Path

import pytest
import schemathesis
from django.core.handlers.wsgi import WSGIHandler
from django.core.management import call_command
from django.db import connections
from hypothesis import seed
from schemathesis.specs.openapi.checks import positive_data_acceptance

from entitlements.services import get_verifier
from entitlements.tests.apple_signing import AppleSigner

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.yaml"

schema = schemathesis.openapi.from_path(OPENAPI_PATH)
schema.app = WSGIHandler()


@pytest.fixture
def offline_verifiers(settings, tmp_path):
    """Check both platforms with Apple's verifier, which refuses random text without a request."""
    AppleSigner().configure_settings(settings, tmp_path)
    apple_verifier = settings.RECEIPT_VERIFIERS["ios"]
    settings.RECEIPT_VERIFIERS = {"ios": apple_verifier, "android": apple_verifier}
    yield
    get_verifier.cache_clear()


@pytest.mark.usefixtures("real_datasets", "offline_verifiers")
@schema.parametrize()
@seed(1448)
def test_generated_requests_get_documented_responses(case, monkeypatch):
    # The WSGI handler would close the connection that holds the test's transaction.
    monkeypatch.setattr(connections["default"], "close_if_unusable_or_obsolete", lambda: None)

    # The schema admits text of only whitespace or NUL characters, for which 400 is correct.
    case.call_and_validate(excluded_checks=[positive_data_acceptance])


def test_the_openapi_file_matches_the_code():
    output = io.StringIO()

    call_command("spectacular", validate=True, fail_on_warn=True, stdout=output)

    assert output.getvalue() == OPENAPI_PATH.read_text("utf-8")


@pytest.mark.django_db
def test_the_migrations_match_the_models():
    output = io.StringIO()

    call_command("makemigrations", dry_run=True, stdout=output)

    assert output.getvalue() == "No changes detected\n"
