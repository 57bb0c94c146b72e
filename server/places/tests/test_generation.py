import json

import pytest

from places.generation.districts import remove_districts
from places.generation.elevations import read_elevations
from places.generation.names import resolve_city_hints, select_arabic_name
from places.management.commands.generate_place_data import PHONE_DATA_DIRECTORY

KM_PER_DEGREE = 111.2


@pytest.fixture(scope="module")
def bundled_arabic_names():
    rows = json.loads((PHONE_DATA_DIRECTORY / "cities.json").read_bytes())
    return {(country_code, name): arabic_name for name, arabic_name, country_code, *_ in rows}


def build_city(city_id, population, offset_km):
    return {
        "geonameid": city_id,
        "countrycode": "GB",
        "population": population,
        "latitude": 51 + offset_km / KM_PER_DEGREE,
        "longitude": 0,
    }


@pytest.mark.parametrize(
    ("country_code", "catalog_name", "alternates", "expected_name"),
    [
        pytest.param("SA", "بُرَيدَة\u200e", ["بريدة"], "بريدة", id="vowel marks"),
        pytest.param("MA", "رباط", ["رباط", "الرباط"], "الرباط", id="missing article"),
        pytest.param("AE", "إمارة الشارقة", ["الشارقة"], "الشارقة", id="administrative title"),
        pytest.param("SA", "Abhā", ["ابها", "أبها"], "أبها", id="romanized entry"),
        pytest.param("CA", "أوتاوا", ["اوتآوآ"], "أوتاوا", id="machine transliteration"),
        pytest.param("US", "", ["دنور"], "", id="alternate of unknown language"),
        pytest.param("FR", "ليون", ["باريس"], "", id="unconfirmed entry"),
    ],
)
def test_selects_only_a_true_arabic_name(country_code, catalog_name, alternates, expected_name):
    city = {"countrycode": country_code, "alternatenames": alternates}

    assert select_arabic_name(city, catalog_name) == expected_name


@pytest.mark.parametrize(
    ("offset_km", "catalog_ids", "expected_ids"),
    [
        pytest.param(10, {"1"}, [1], id="uncataloged in the urban area"),
        pytest.param(40, {"1"}, [1, 2], id="uncataloged outside it"),
        pytest.param(2, {"1", "2"}, [1], id="cataloged in the core"),
        pytest.param(10, {"1", "2"}, [1, 2], id="cataloged outside it"),
    ],
)
def test_removes_the_districts_of_a_larger_city(offset_km, catalog_ids, expected_ids):
    cities = [build_city(1, 9_000_000, 0), build_city(2, 200_000, offset_km)]

    assert [city["geonameid"] for city in remove_districts(cities, catalog_ids)] == expected_ids


def test_rejects_a_hint_for_an_unknown_city():
    with pytest.raises(ValueError, match="Otawa"):
        resolve_city_hints([], {"CA": {"Otawa": "أوتاوا"}})


@pytest.mark.parametrize(
    ("city", "expected_name"),
    [(("CA", "Ottawa"), "أوتاوا"), (("CA", "Montréal"), "مونتريال"), (("KZ", "Astana"), "أستانا")],
)
def test_bundles_the_current_arabic_name(bundled_arabic_names, city, expected_name):
    assert bundled_arabic_names[city] == expected_name


@pytest.mark.parametrize("city", [("KW", "Kuwait City"), ("BN", "Bandar Seri Begawan")])
def test_bundles_a_small_capital(bundled_arabic_names, city):
    assert city in bundled_arabic_names


def test_omits_a_district_that_would_displace_its_city(bundled_arabic_names):
    assert ("SA", "Sulţānah") not in bundled_arabic_names


@pytest.mark.parametrize(
    ("country_code", "elevation", "expected_rows"),
    [("MA", 406, [(34.03, -5.0, 406)]), ("MA", -9999, [(34.03, -5.0, 0)]), ("FR", 406, [])],
)
def test_reads_the_elevation_of_a_town(tmp_path, country_code, elevation, expected_rows):
    row = f"1,Fes,Fes,,34.03313,-5.00028,P,PPLA,{country_code},,,,,,964891,,{elevation}"
    dump_path = tmp_path / "cities.txt"
    dump_path.write_text(row.replace(",", "\t"))

    assert list(read_elevations(dump_path)) == expected_rows
