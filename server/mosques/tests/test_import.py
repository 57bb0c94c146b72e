import gzip

import pytest
from django.core.management import CommandError, call_command

from mosques.models import Mosque

pytestmark = pytest.mark.django_db

HEADER = "source_id,name,name_ar,latitude,longitude\n"
VALID_CSV = HEADER + "way/1,Nūr 🕌,النور,43.5,-79.25\nnode/2,,,-6,106\n"
EXPECTED_ROWS = [("way/1", "Nūr 🕌", "النور", 43.5, -79.25), ("node/2", "", "", -6, 106)]


@pytest.fixture
def import_file(tmp_path):
    def run_import(content, file_name="mosques.csv"):
        path = tmp_path / file_name
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        call_command("import_mosques", path, verbosity=0)

    return run_import


def list_rows():
    columns = ("source_id", "name", "arabic_name", "latitude", "longitude")
    return list(Mosque.objects.order_by("id").values_list(*columns))


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(VALID_CSV, id="plain"),
        pytest.param("\ufeff" + VALID_CSV.replace("\n", "\r\n"), id="byte order mark and CRLF"),
        pytest.param(VALID_CSV.replace(",", ";").replace(".", ","), id="decimal comma"),
        pytest.param(VALID_CSV.replace(",", "\t"), id="tabs"),
        pytest.param(VALID_CSV.replace(",", " , "), id="padding"),
        pytest.param(f"Mosque export\n\n{VALID_CSV},,,,\n\n", id="title and empty rows"),
        pytest.param(VALID_CSV.replace("43.5,-", "٤٣٫٥,−"), id="Arabic digits and minus sign"),
        pytest.param(
            'Lon,Lat,Notes,"Source ID",NAME,name:ar\n'
            "-79.25,43.5,x,way/1,Nūr 🕌,النور\n106,-6,,node/2,,\n",
            id="reordered and respelled headings",
        ),
    ],
)
def test_reads_a_file_as_people_save_it(import_file, content):
    import_file(content)

    assert list_rows() == EXPECTED_ROWS


def test_reads_gzip(import_file):
    import_file(gzip.compress(VALID_CSV.encode()), "mosques.csv.gz")

    assert list_rows() == EXPECTED_ROWS


def test_is_idempotent(import_file):
    import_file(VALID_CSV)
    import_file(VALID_CSV)

    assert list_rows() == EXPECTED_ROWS


def test_replaces_the_previous_data(import_file):
    import_file(HEADER + "way/9,Old,,1,1\n")
    import_file(VALID_CSV)

    assert list_rows() == EXPECTED_ROWS


def test_keeps_the_previous_data_when_a_late_row_is_invalid(import_file):
    import_file(VALID_CSV)
    rows = "".join(f"node/{index},,,1,1\n" for index in range(6000))

    with pytest.raises(CommandError, match="line 6002, column latitude"):
        import_file(HEADER + rows + "way/1,,,x,1\n")

    assert list_rows() == EXPECTED_ROWS


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (HEADER + "a,,,91,0\n", "line 2, column latitude: '91' is not a decimal number"),
        (HEADER + "a,,,0,nan\n", "line 2, column longitude: 'nan' is not a decimal number"),
        (HEADER + 'a,"two\nlines",,0,0\nb,,,,0\n', "line 4, column latitude"),
        (HEADER + ",,,0,0\n", "line 2, column source_id: '' is empty"),
        (HEADER + "a,,,0,0\na,,,1,1\n", "line 3, column source_id: 'a' repeats line 2"),
        (HEADER + f"a,{'x' * 256},,0,0\n", "line 2, column name: .* exceeds 255 characters"),
        (HEADER + "a,,,0\n", "line 2, column longitude: value is missing"),
        (HEADER + "a,,,43,5,-79,25\n", "line 2, column 6: the header has only 5 columns"),
        (HEADER + 'a,"unclosed,,0,0\nb,,,0,0\n', "line 2: malformed CSV"),
        ("source_id,name,name_ar,latitude\n", "the header row lacks longitude"),
        (HEADER, "no data rows"),
        (VALID_CSV.encode("utf-16"), "not UTF-8"),
    ],
)
def test_names_the_cause_of_an_invalid_file(import_file, content, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        import_file(content)


def test_rejects_truncated_gzip(import_file):
    with pytest.raises(CommandError, match="gzip data is damaged"):
        import_file(gzip.compress(VALID_CSV.encode())[:-10], "mosques.csv.gz")


def test_names_a_missing_file(tmp_path):
    with pytest.raises(CommandError, match=r"Cannot read .*absent\.csv"):
        call_command("import_mosques", tmp_path / "absent.csv")
