import math
import random

import pytest
from hypothesis import given
from hypothesis import strategies as st

from mosques.driving import estimate_drive_minutes

KM_PER_DEGREE = 111.195


def list_names(client, latitude, longitude):
    return [
        row["name"] for row in client.get("/mosques", {"lat": latitude, "lon": longitude}).json()
    ]


def build_positions(distances_km):
    return [(distance_km / KM_PER_DEGREE, 0) for distance_km in distances_km]


def convert_to_vector(position):
    latitude, longitude = map(math.radians, position)
    scale = math.cos(latitude)
    return scale * math.cos(longitude), scale * math.sin(longitude), math.sin(latitude)


def generate_positions(center, spread_km, count, seed):
    generator = random.Random(seed)
    for _ in range(count):
        x, y, z = (generator.gauss(axis, spread_km / 6371) for axis in convert_to_vector(center))
        yield math.degrees(math.atan2(z, math.hypot(x, y))), math.degrees(math.atan2(y, x))


def search_exhaustively(center, positions):
    """Apply the documented rule with chord lengths, independently of the haversine formula."""
    chords = [math.dist(convert_to_vector(center), convert_to_vector(item)) for item in positions]
    distances = [2 * 6371.0088 * math.asin(chord / 2) for chord in chords]
    rows = sorted((distance, str(index)) for index, distance in enumerate(distances))
    cutoff_km = min(rows[19][0] + 1.6, 128) if len(rows) >= 20 else 128
    return [name for distance, name in rows if distance <= cutoff_km][:500]


@given(
    latitude=st.floats(-90, 90) | st.sampled_from([-90, -89.9, 89, 89.99, 90]),
    longitude=st.floats(-180, 180) | st.sampled_from([-180, -179.99, 179.9, 180]),
    spread_km=st.sampled_from([0.5, 3, 15, 60, 200]),
    count=st.sampled_from([5, 19, 20, 21, 60, 150]),
    seed=st.integers(0, 1000),
)
def test_equals_a_brute_force_search(
    client, replace_mosques, latitude, longitude, spread_km, count, seed
):
    center = (latitude, longitude)
    positions = list(generate_positions(center, spread_km, count, seed))
    replace_mosques(positions)

    assert list_names(client, *center) == search_exhaustively(center, positions)


@pytest.mark.parametrize(
    ("distances_km", "expected_count"),
    [
        pytest.param([1] * 20 + [2.59, 2.61], 21, id="1.6 km beyond the 20th"),
        pytest.param([127.9, 128.1], 1, id="within 128 km"),
        pytest.param([127.9] * 20 + [128.1], 20, id="margin within 128 km"),
        pytest.param([1] * 510, 500, id="at most 500"),
        pytest.param([], 0, id="none"),
    ],
)
def test_limits_the_result(client, replace_mosques, distances_km, expected_count):
    replace_mosques(build_positions(distances_km))

    assert len(list_names(client, 0, 0)) == expected_count


@pytest.mark.parametrize(
    ("center", "position"),
    [
        pytest.param((-16.8, 179.99), (-16.8, -179.99), id="antimeridian eastward"),
        pytest.param((-16.8, -179.99), (-16.8, 179.99), id="antimeridian westward"),
        pytest.param((89.9, 0), (89.9, 180), id="north pole"),
        pytest.param((-90, 0), (-89.5, 77), id="south pole"),
    ],
)
def test_searches_across_a_coordinate_discontinuity(client, replace_mosques, center, position):
    replace_mosques([position])

    assert list_names(client, *center) == ["0"]


def test_returns_distance_and_driving_time(client, replace_mosques):
    replace_mosques([(1, 0)])

    assert client.get("/mosques?lat=0&lon=0").json() == [
        {"name": "0", "nameAr": "", "lat": 1, "lon": 0, "straightKm": 111.195, "driveMin": 121}
    ]


@pytest.mark.parametrize(("straight_km", "expected_minutes"), [(0, 1), (2, 6), (50, 62)])
def test_estimates_driving_time(straight_km, expected_minutes):
    assert estimate_drive_minutes(straight_km) == expected_minutes


@pytest.mark.parametrize(
    ("query", "expected_parameter"),
    [
        ("lon=0", "lat"),
        ("lat=0&lon=", "lon"),
        ("lat=nan&lon=0", "lat"),
        ("lat=0&lon=-inf", "lon"),
        ("lat=90.01&lon=0", "lat"),
        ("lat=0&lon=180.01", "lon"),
        ("lat=north&lon=0", "lat"),
    ],
)
def test_returns_400_naming_an_invalid_coordinate(client, query, expected_parameter):
    response = client.get(f"/mosques?{query}")

    assert response.status_code == 400
    assert response.json()["message"].startswith(f"{expected_parameter}: ")


@pytest.mark.usefixtures("real_datasets")
@pytest.mark.parametrize(
    "center",
    [(43.65, -79.38), (51.51, -0.13), (40.71, -74.01), (41.01, 28.98), (21.42, 39.83)],
    ids=["Toronto", "London", "New York", "Istanbul", "Makkah"],
)
def test_the_starter_list_has_several_mosques_in_a_large_city(client, center):
    assert len(list_names(client, *center)) >= 5
