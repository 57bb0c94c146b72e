"""Creation and loading of the development database."""

from pathlib import Path

from django.apps import apps
from django.core.management import CommandError, call_command
from django.db import OperationalError, connection

UNKNOWN_DATABASE_ERROR = 1049
STARTER_ID_PREFIX = "starter/"


def prepare_database(mosque_dataset_path: str | None) -> None:
    """Create, migrate and load the database, skipping each step that is already done."""
    try:
        create_database()
    except OperationalError as error:
        address = "{HOST}:{PORT}/{NAME}".format_map(connection.settings_dict)
        raise CommandError(
            f"Cannot use the MySQL database at {address}: {error.args[-1]}. Start MySQL, or set "
            "DATABASE_URL to mysql://USER:PASSWORD@HOST:PORT/NAME. Prayer times work without it."
        ) from error
    call_command("migrate", verbosity=0)
    load_mosques(mosque_dataset_path)
    call_command("load_places")


def create_database() -> None:
    try:
        connection.ensure_connection()
    except OperationalError as error:
        if error.args[0] != UNKNOWN_DATABASE_ERROR:
            raise
        name = connection.ops.quote_name(connection.settings_dict["NAME"])
        server_connection = connection.copy()
        server_connection.settings_dict["NAME"] = None
        with server_connection.cursor() as cursor:
            cursor.execute(f"CREATE DATABASE IF NOT EXISTS {name} CHARACTER SET utf8mb4")
        server_connection.close()


def load_mosques(dataset_path: str | None) -> None:
    """Import `dataset_path`, or else the starter list unless it would replace other data."""
    mosques_app = apps.get_app_config("mosques")
    mosques = apps.get_model("mosques", "Mosque").objects
    if dataset_path:
        call_command("import_mosques", dataset_path)
    elif not mosques.exclude(source_id__startswith=STARTER_ID_PREFIX).exists():
        call_command("import_mosques", Path(mosques_app.path, "data", "starter_mosques.csv"))
