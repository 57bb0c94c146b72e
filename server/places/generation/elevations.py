"""Town elevations for the countries whose timetables depend on them."""

import csv
from collections.abc import Iterator
from pathlib import Path

COUNTRY_CODES = {"EH", "ID", "MA"}
COORDINATE_DECIMALS = 2
# Column indexes of a GeoNames dump.
LATITUDE, LONGITUDE, COUNTRY_CODE, ELEVATION = 4, 5, 8, 16


def read_elevations(dump_path: Path) -> Iterator[tuple[float, float, int]]:
    """Yield (latitude, longitude, metres). GeoNames gives -9999 on the coast, which becomes 0."""
    with dump_path.open(encoding="utf-8", newline="") as file:
        for row in csv.reader(file, delimiter="\t", quoting=csv.QUOTE_NONE):
            if row[COUNTRY_CODE] in COUNTRY_CODES:
                yield (
                    round(float(row[LATITUDE]), COORDINATE_DECIMALS),
                    round(float(row[LONGITUDE]), COORDINATE_DECIMALS),
                    max(0, int(row[ELEVATION])),
                )
