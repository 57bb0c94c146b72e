import pytest

from places.generation.districts import remove_districts
from places.generation.names import select_arabic_name

KM_PER_DEGREE = 111.2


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
