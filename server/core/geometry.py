from math import asin, cos, radians, sin, sqrt
from typing import NamedTuple

EARTH_RADIUS_KM = 6371.0088


class Coordinates(NamedTuple):
    latitude: float
    longitude: float


def calculate_distance_km(start: Coordinates, end: Coordinates) -> float:
    """Return the great-circle distance by the haversine formula."""
    haversine = (
        sin(radians(end.latitude - start.latitude) / 2) ** 2
        + cos(radians(start.latitude))
        * cos(radians(end.latitude))
        * sin(radians(end.longitude - start.longitude) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * asin(min(1, sqrt(haversine)))
