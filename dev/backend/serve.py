"""Prepare the development database, then serve the API with development settings."""

import argparse
import io
import os
import sys

import django
from django.core.exceptions import ImproperlyConfigured
from django.core.management import CommandError, call_command

from dev.backend.addresses import SERVER_HOST
from dev.backend.database import prepare_database


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, default=8000)
    port = parser.parse_args().port

    # Under `npm run dev` stdout is a pipe, whose block buffering would hide every status line.
    if isinstance(sys.stdout, io.TextIOWrapper):
        sys.stdout.reconfigure(line_buffering=True)
    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.backend.settings"
    os.environ["DJANGO_RUNSERVER_HIDE_WARNING"] = "true"
    try:
        django.setup()
        prepare_database(os.environ.get("MOSQUE_DATASET_PATH"))
    except (CommandError, ImproperlyConfigured) as error:
        sys.exit(str(error))
    call_command("runserver", f"{SERVER_HOST}:{port}", use_reloader=False)


if __name__ == "__main__":
    main()
