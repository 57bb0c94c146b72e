import socket
from pathlib import Path

import pytest
from django.core.cache import cache
from django.core.management import call_command
from hypothesis import HealthCheck, settings

STARTER_MOSQUES_PATH = Path(__file__).parent / "mosques" / "data" / "starter_mosques.csv"

settings.register_profile(
    "seeded", derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def committed_datasets(django_db_setup, django_db_blocker):
    with django_db_blocker.unblock():
        call_command("load_places", verbosity=0)
        call_command("import_mosques", STARTER_MOSQUES_PATH, verbosity=0)


@pytest.fixture
def real_datasets(committed_datasets, db):
    """The real places and the starter mosques, loaded once per run."""


@pytest.fixture(autouse=True)
def reset_throttle():
    cache.clear()


@pytest.fixture
def closed_port():
    """A reserved loopback port that refuses connections."""
    with socket.socket() as reservation:
        reservation.bind(("127.0.0.1", 0))
        yield reservation.getsockname()[1]
