"""Steps shared by the commands that load a dataset."""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from itertools import islice
from operator import attrgetter
from typing import TypeVar

from django.db import connection, models, transaction
from tqdm import tqdm

from core.models import Dataset

BATCH_ROW_COUNT = 5000

ModelT = TypeVar("ModelT", bound=models.Model)


def is_dataset_current(name: Dataset.Name, checksum: str) -> bool:
    return Dataset.objects.filter(name=name, checksum=checksum).exists()


@contextmanager
def replace_dataset(name: Dataset.Name, checksum: str) -> Iterator[None]:
    """Run the block in one transaction, so that readers see the old rows until it succeeds."""
    with transaction.atomic():
        # Written first: the row lock serializes concurrent loads of the same dataset.
        Dataset.objects.update_or_create(name=name, defaults={"checksum": checksum})
        yield


def insert_rows(model: type[ModelT], rows: Iterable[ModelT], *, show_progress: bool) -> int:
    """Insert `rows`, whose fields hold only text, numbers and booleans, and return their count.

    `bulk_create` prepares each value in Python, which triples the time of a full load.
    """
    fields = model._meta.fields
    quote_name = connection.ops.quote_name
    statement = "INSERT INTO {table} ({columns}) VALUES ({placeholders})".format(
        table=quote_name(model._meta.db_table),
        columns=", ".join(quote_name(field.column) for field in fields),
        placeholders=", ".join(["%s"] * len(fields)),
    )
    values = map(attrgetter(*(field.attname for field in fields)), rows)
    row_count = 0
    description = f"Loading {model._meta.verbose_name_plural}"
    progress = tqdm(desc=description, unit=" rows", mininterval=1, disable=not show_progress)
    with progress, connection.cursor() as cursor:
        while batch := list(islice(values, BATCH_ROW_COUNT)):
            cursor.executemany(statement, batch)
            row_count += len(batch)
            progress.update(len(batch))
    return row_count
