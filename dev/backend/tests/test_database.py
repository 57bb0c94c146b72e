import os
import socket
import subprocess
import sys
from pathlib import Path

import pytest

from core.models import Dataset
from dev.backend.database import load_mosques
from mosques.models import Mosque


@pytest.fixture
def empty_database(db):
    Dataset.objects.all().delete()
    Mosque.objects.all().delete()


@pytest.mark.usefixtures("empty_database")
def test_loads_the_starter_list_by_default():
    load_mosques(None)

    assert Mosque.objects.filter(name="Masjid al-Haram").count() == 1


@pytest.mark.usefixtures("empty_database")
def test_never_replaces_an_import_with_the_starter_list(tmp_path):
    path = tmp_path / "mosques.csv"
    path.write_text("source_id,name,name_ar,latitude,longitude\nway/1,Imported,,0,0\n")
    load_mosques(str(path))

    load_mosques(None)

    assert [mosque.name for mosque in Mosque.objects.all()] == ["Imported"]


def test_reports_an_unreachable_database_in_one_line_without_the_password():
    with socket.socket() as reservation:
        reservation.bind(("127.0.0.1", 0))
        database_url = f"mysql://sukun:s3cret@127.0.0.1:{reservation.getsockname()[1]}/sukun"
        result = subprocess.run(
            [sys.executable, "-m", "dev.backend.serve"],
            cwd=Path(__file__).parents[3],
            env={**os.environ, "DATABASE_URL": database_url},
            capture_output=True,
            text=True,
        )

    (message,) = result.stderr.splitlines()
    assert result.returncode == 1
    assert "DATABASE_URL" in message
    assert "s3cret" not in message
