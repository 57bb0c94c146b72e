"""Steps shared by the commands that load a dataset."""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from itertools import islice
from typing import TypeVar

from django.db import models, transaction
from tqdm import tqdm

from core.models import Dataset

# A batch of thousands survives into the garbage collector's oldest generation, and the resulting
# full collections take over a third of the CPU time.
BATCH_ROW_COUNT = 200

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
    """Insert `rows` and return their count. Only one batch is in memory at a time."""
    description = f"Loading {model._meta.verbose_name_plural}"
    row_count = 0
    with tqdm(
        rows, description, unit=" rows", mininterval=1, disable=not show_progress
    ) as progress:
        remaining_rows = iter(progress)
        while batch := list(islice(remaining_rows, BATCH_ROW_COUNT)):
            row_count += len(model._default_manager.bulk_create(batch))
    return row_count
