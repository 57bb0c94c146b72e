"""Reader of mosque CSV files, as exported by Overpass or saved by a spreadsheet."""

import csv
import gzip
import re
import unicodedata
import zlib
from collections.abc import Iterable, Iterator
from itertools import islice
from pathlib import Path
from typing import NamedTuple

from mosques.models import MAX_NAME_LENGTH, MAX_SOURCE_ID_LENGTH, Mosque

# Each column's accepted headings, in lower case without spaces or punctuation.
COLUMN_HEADINGS = {
    "source_id": ("sourceid", "id"),
    "name": ("name",),
    "name_ar": ("namear",),
    "latitude": ("latitude", "lat"),
    "longitude": ("longitude", "lon", "lng"),
}
DELIMITERS = ",;\t|"
MAX_HEADER_LINE_NUMBER = 20
MAX_QUOTED_VALUE_LENGTH = 40
DECIMAL_PATTERN = re.compile(r"[+-]?(\d+\.?\d*|\.\d+)([eE][+-]?\d+)?")
# A coordinate never has a thousands separator, so a comma is always a decimal separator.
NUMBER_REPLACEMENTS = str.maketrans(",٫−–", "..--", "°\u200e\u200f\u061c")


class InvalidMosqueFileError(Exception):
    """The file cannot be imported. The message names the line and column where they apply."""


class Header(NamedTuple):
    line_number: int
    delimiter: str
    headings: list[str]
    column_indexes: dict[str, int]


class Row(NamedTuple):
    line_number: int
    values: dict[str, str]

    def build_error(self, column: str, problem: str) -> InvalidMosqueFileError:
        value = self.values[column][:MAX_QUOTED_VALUE_LENGTH]
        location = f"line {self.line_number}, column {column}"
        return InvalidMosqueFileError(f"{location}: {value!r} {problem}")


def read_mosques(path: Path) -> Iterator[Mosque]:
    """Yield the unsaved mosques of a UTF-8 CSV file, which is gzipped if its name ends in .gz."""
    open_file = gzip.open if path.suffix.lower() == ".gz" else open
    try:
        with open_file(path, "rt", encoding="utf-8-sig", newline="") as lines:
            yield from _parse_rows(_read_rows(lines, _read_header(lines)))
    except UnicodeDecodeError as error:
        message = 'the text is not UTF-8; save it as "CSV UTF-8", and name a gzip file *.gz'
        raise InvalidMosqueFileError(message) from error
    except (gzip.BadGzipFile, EOFError, zlib.error) as error:
        raise InvalidMosqueFileError(f"the gzip data is damaged ({error})") from error


def _read_header(lines: Iterable[str]) -> Header:
    """Consume `lines` through the header row, skipping any title rows above it."""
    most_columns: dict[str, int] = {}
    for line_number, line in enumerate(islice(lines, MAX_HEADER_LINE_NUMBER), start=1):
        for delimiter in DELIMITERS:
            headings = [re.sub(r"[\W_]", "", cell).lower() for cell in line.split(delimiter)]
            column_indexes = _locate_columns(headings, line_number)
            if len(column_indexes) == len(COLUMN_HEADINGS):
                return Header(line_number, delimiter, headings, column_indexes)
            most_columns = max(most_columns, column_indexes, key=len)
    missing_columns = [column for column in COLUMN_HEADINGS if column not in most_columns]
    raise InvalidMosqueFileError(f"the header row lacks {', '.join(missing_columns)}")


def _locate_columns(headings: list[str], line_number: int) -> dict[str, int]:
    column_indexes = {}
    for column, accepted_headings in COLUMN_HEADINGS.items():
        if heading := next((name for name in accepted_headings if name in headings), None):
            if headings.count(heading) > 1:
                raise InvalidMosqueFileError(f"line {line_number}: column {column} appears twice")
            column_indexes[column] = headings.index(heading)
    return column_indexes


def _read_rows(lines: Iterable[str], header: Header) -> Iterator[Row]:
    reader = csv.reader(lines, delimiter=header.delimiter, skipinitialspace=True, strict=True)
    line_number = header.line_number + 1
    try:
        for raw_cells in reader:
            cells = [" ".join(cell.split()) for cell in raw_cells]
            if any(cells):
                yield _build_row(cells, header, line_number)
            line_number = header.line_number + reader.line_num + 1
    except csv.Error as error:
        raise InvalidMosqueFileError(f"line {line_number}: malformed CSV ({error})") from error


def _build_row(cells: list[str], header: Header, line_number: int) -> Row:
    column_count = len(header.headings)
    if any(cells[column_count:]):
        raise InvalidMosqueFileError(
            f"line {line_number}, column {column_count + 1}: the header has only {column_count} "
            f"columns; quote values that contain {header.delimiter!r}"
        )
    values = {}
    for column, index in header.column_indexes.items():
        if index >= len(cells):
            raise InvalidMosqueFileError(f"line {line_number}, column {column}: value is missing")
        values[column] = cells[index]
    return Row(line_number, values)


def _parse_rows(rows: Iterable[Row]) -> Iterator[Mosque]:
    line_numbers_by_id: dict[str, int] = {}
    for row in rows:
        source_id = _parse_text(row, "source_id", MAX_SOURCE_ID_LENGTH)
        if not source_id:
            raise row.build_error("source_id", "is empty")
        if source_id in line_numbers_by_id:
            raise row.build_error("source_id", f"repeats line {line_numbers_by_id[source_id]}")
        line_numbers_by_id[source_id] = row.line_number
        yield Mosque(
            source_id=source_id,
            name=_parse_text(row, "name", MAX_NAME_LENGTH),
            arabic_name=_parse_text(row, "name_ar", MAX_NAME_LENGTH),
            latitude=_parse_degrees(row, "latitude", 90),
            longitude=_parse_degrees(row, "longitude", 180),
        )
    if not line_numbers_by_id:
        raise InvalidMosqueFileError("the file has no data rows")


def _parse_text(row: Row, column: str, max_length: int) -> str:
    if len(row.values[column]) > max_length:
        raise row.build_error(column, f"exceeds {max_length} characters")
    return row.values[column]


def _parse_degrees(row: Row, column: str, limit: int) -> float:
    text = unicodedata.normalize("NFKC", row.values[column]).translate(NUMBER_REPLACEMENTS)
    if not DECIMAL_PATTERN.fullmatch(text) or abs(float(text)) > limit:
        raise row.build_error(column, f"is not a decimal number from -{limit} to {limit}")
    return float(text)
