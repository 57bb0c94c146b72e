import io

import pytest
from django.core.management import call_command

pytestmark = pytest.mark.usefixtures("real_datasets")


@pytest.fixture
def list_matches(client):
    def request_matches(query):
        result = client.get("/geocode", {"q": query}).json()
        return [result, *result["alternatives"]]

    return request_matches


def test_returns_the_best_match_with_seven_alternatives(client):
    result = client.get("/geocode", {"q": "london"}).json()

    assert len(result.pop("alternatives")) == 7
    assert result == {
        "name": "London",
        "lat": pytest.approx(51.51, abs=0.01),
        "lon": pytest.approx(-0.13, abs=0.01),
        "tz": "Europe/London",
        "country": "GB",
        "region": "England",
        "kind": "city",
        "code": "",
        "city": "London",
    }


@pytest.mark.parametrize(
    ("query", "expected_name", "expected_zone"),
    [
        (" LONDON ", "London", "Europe/London"),
        ("Sao Paulo", "São Paulo", "America/Sao_Paulo"),
        ("İstanbul", "Istanbul", "Europe/Istanbul"),
        ("Mecca", "Makkah", "Asia/Riyadh"),
        ("Makkah", "Makkah", "Asia/Riyadh"),
        ("Medina", "Madinah", "Asia/Riyadh"),
        ("abudhabi", "Abu Dhabi", "Asia/Dubai"),
        ("tromso", "Tromsø", "Europe/Oslo"),
        ("ft worth", "Fort Worth", "America/Chicago"),
        ("wien", "Vienna", "Europe/Vienna"),
        ("KL", "Kuala Lumpur", "Asia/Kuala_Lumpur"),
        ("Москва", "Moscow", "Europe/Moscow"),
    ],
)
def test_finds_a_city_however_it_is_spelled(list_matches, query, expected_name, expected_zone):
    best = list_matches(query)[0]

    assert (best["name"], best["tz"]) == (expected_name, expected_zone)


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        pytest.param("toro", "Toronto", id="major prefix over small exact match"),
        pytest.param("bath", "Bath", id="exact match over larger prefix"),
        pytest.param("york", "York", id="whole name over inner word"),
        pytest.param("s", "Shanghai", id="largest city for one letter"),
        pytest.param("los", "Los Angeles", id="major prefix over another city's hub"),
        pytest.param("tor", "Toronto", id="major prefix over a minor airport's code"),
    ],
)
def test_ranks_the_likeliest_place_first(list_matches, query, expected_name):
    assert list_matches(query)[0]["name"] == expected_name


@pytest.mark.parametrize(
    ("query", "expected_region"),
    [
        ("London, Canada", "Ontario"),
        ("London Ontario", "Ontario"),
        ("london,on", "Ontario"),
        ("London, Cana", "Ontario"),
        ("Paris, TX", "Texas"),
        ("Valencia, CA", "California"),
        ("springfield il usa", "Illinois"),
        ("Bradford, West Yorkshire, UK", "England"),
        ("Tripoli Liban", "North Lebanon"),
        ("Hamirpur UP", "Uttar Pradesh"),
        ("الخرج الرياض", "منطقة الرياض"),
        ("الخبر الشرقية", "المنطقة الشرقية"),
        ("Canada, London", "Ontario"),
        ("مصر - طنطا", "محافظة الغربية"),
    ],
)
def test_restricts_the_search_to_a_named_area(list_matches, query, expected_region):
    assert list_matches(query)[0]["region"] == expected_region


@pytest.mark.parametrize(
    ("query", "expected_name", "expected_country"),
    [
        ("الرياض", "الرياض", "SA"),
        ("القاهره", "القاهرة", "EG"),
        ("\u200fجِدَّة", "جدة", "SA"),
        ("اسكندريه", "الإسكندرية", "EG"),
        ("المدينة", "المدينة", "SA"),
        ("مك", "مكة المكرمة", "SA"),
        ("لندن، كندا", "لندن", "CA"),
    ],
)
def test_answers_arabic_with_the_matched_name(list_matches, query, expected_name, expected_country):
    best = list_matches(query)[0]

    assert (best["name"], best["country"]) == (expected_name, expected_country)


@pytest.mark.parametrize(
    ("query", "expected_code", "expected_city"),
    [
        ("lhr", "LHR", "London"),
        ("heathrow", "LHR", "London"),
        ("SYD", "SYD", "Sydney"),
        ("ord", "ORD", "Chicago"),
        ("ist", "IST", "Istanbul"),
        ("dubai airport", "DXB", "Dubai"),
        ("مطار جدة", "JED", "جدة"),
        ("Delhi airport", "DEL", "Delhi"),
        ("Bombay airport", "BOM", "Mumbai"),
        ("Makkah airport", "JED", "Jeddah"),
        ("Heathrow London", "LHR", "London"),
        ("مطار الملك عبدالعزيز", "JED", "جدة"),
        ("Jeddah international airport", "JED", "Jeddah"),
        ("Heathrow Terminal 5", "LHR", "London"),
        ("airport Dubai", "DXB", "Dubai"),
    ],
)
def test_finds_an_airport(list_matches, query, expected_code, expected_city):
    best = list_matches(query)[0]

    assert (best["kind"], best["code"], best["city"]) == ("airport", expected_code, expected_city)


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("qatar", "Doha"),
        ("Kuwait", "Kuwait City"),
        ("البحرين", "المنامة"),
        ("سلطنة عمان", "مسقط"),
        ("Texas", "Houston"),
        ("New Jersey", "Newark"),
        ("Qassim", "Buraydah"),
        ("القصيم", "بريدة"),
    ],
)
def test_answers_an_area_with_its_main_city(list_matches, query, expected_name):
    assert list_matches(query)[0]["name"] == expected_name


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("city of Toronto", "Toronto"),
        ("مدينة حفر الباطن", "حفر الباطن"),
        ("Al Riyadh", "Riyadh"),
        ("Dearborn, MI 48126", "Dearborn"),
    ],
)
def test_ignores_titles_articles_and_postal_codes(list_matches, query, expected_name):
    assert list_matches(query)[0]["name"] == expected_name


def test_keeps_a_title_that_belongs_to_the_name(list_matches):
    assert {match["city"] for match in list_matches("State College")} == {"State College"}


def test_lists_an_outranked_airport_code_second(list_matches):
    assert list_matches("los")[1]["code"] == "LOS"


def test_lists_the_main_airports_of_a_city(list_matches):
    assert [match["code"] for match in list_matches("paris") if match["code"]] == ["CDG", "ORY"]


def test_omits_prefixes_of_obscure_alternates(list_matches):
    # Luanda was once São Paulo de Loanda.
    assert "Luanda" not in [match["name"] for match in list_matches("Sao Paulo")]


@pytest.mark.parametrize("query", ["zzzqqq", "Toronto, Japan", "12345", "%", "_", "🕌", "x" * 100])
def test_returns_404_without_a_match(client, query):
    response = client.get("/geocode", {"q": query})

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


@pytest.mark.parametrize("parameters", [{}, {"q": ""}, {"q": "  "}, {"q": "x" * 101}, {"q": "a\0"}])
def test_returns_400_for_an_invalid_query(client, parameters):
    response = client.get("/geocode", parameters)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_request")


def test_a_second_load_writes_nothing(django_assert_num_queries):
    output = io.StringIO()

    with django_assert_num_queries(1):
        call_command("load_places", stdout=output)

    assert output.getvalue() == "Places are up to date.\n"
