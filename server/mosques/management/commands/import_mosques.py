import hashlib
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from core.datasets import insert_rows, is_dataset_current, replace_dataset
from core.models import Dataset
from mosques.csv_reader import InvalidMosqueFileError, read_mosques
from mosques.models import Mosque


class Command(BaseCommand):
    help = "Replace all mosques with those of a CSV file. A bad file changes nothing."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "path",
            type=Path,
            help="A .csv or .csv.gz file: source_id, name, name_ar, latitude, longitude.",
        )

    def handle(self, *args: str, **options: Any) -> None:
        path = options["path"].expanduser()
        try:
            self._import_file(path, show_progress=options["verbosity"] > 0)
        except OSError as error:
            raise CommandError(f"Cannot read {path}: {error.strerror}.") from error
        except InvalidMosqueFileError as error:
            raise CommandError(f"{path}: {error}. No mosque was changed.") from error

    def _import_file(self, path: Path, *, show_progress: bool) -> None:
        with path.open("rb") as file:
            checksum = hashlib.file_digest(file, "sha256").hexdigest()
        if is_dataset_current(Dataset.Name.MOSQUES, checksum):
            self.stdout.write("Mosques are up to date.")
            return
        with replace_dataset(Dataset.Name.MOSQUES, checksum):
            Mosque.objects.all().delete()
            row_count = insert_rows(Mosque, read_mosques(path), show_progress=show_progress)
        self.stdout.write(f"Imported {row_count:,} mosques.")
