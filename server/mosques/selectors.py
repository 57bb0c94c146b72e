"""Nearest-mosque search by an expanding bounding box."""

from math import asin, cos, degrees, radians, sin
from typing import NamedTuple

from django.db.models import F, Q, QuerySet
from django.db.models.functions import Cos, Power, Sin

from core.geometry import EARTH_RADIUS_KM, Coordinates, calculate_distance_km
from mosques.models import Mosque

PROBE_RADII_KM = (2, 8, 32)
MAX_RADIUS_KM = 128
NEAREST_COUNT = 20
# The phone rounds its position to 2 decimals, an error of up to 0.8 km. Its true nearest
# mosques all lie within twice that error beyond the rounded position's last one.
ROUNDING_MARGIN_KM = 1.6
MAX_RESULT_COUNT = 500


class NearbyMosque(NamedTuple):
    name: str
    arabic_name: str
    latitude: float
    longitude: float
    distance_km: float


def find_nearby_mosques(center: Coordinates) -> list[NearbyMosque]:
    """Return the NEAREST_COUNT nearest mosques and those in the rounding margin, nearest first."""
    radius_km = _find_sufficient_radius(center)
    mosques = list_by_distance(
        Mosque.objects.filter(_build_bounding_box(center, radius_km)), center
    )
    cutoff_km = _calculate_cutoff_km([mosque.distance_km for mosque in mosques])
    return [mosque for mosque in mosques if mosque.distance_km <= cutoff_km]


def list_by_distance(mosques: QuerySet[Mosque], center: Coordinates) -> list[NearbyMosque]:
    """Return the MAX_RESULT_COUNT of `mosques` that are nearest to `center`, nearest first."""
    # The haversine grows with distance, so the database can sort and truncate by it.
    latitude_term = Power(Sin((F("latitude") - center.latitude) * radians(0.5)), 2)
    longitude_term = Power(Sin((F("longitude") - center.longitude) * radians(0.5)), 2)
    longitude_weight = Cos(F("latitude") * radians(1)) * cos(radians(center.latitude))
    rows = mosques.order_by(latitude_term + longitude_weight * longitude_term, "id").values_list(
        "name", "arabic_name", "latitude", "longitude"
    )
    return [
        NearbyMosque(*row, calculate_distance_km(center, Coordinates(*row[2:])))
        for row in rows[:MAX_RESULT_COUNT]
    ]


def _find_sufficient_radius(center: Coordinates) -> float:
    """Return a radius in km that contains the whole result, reading only the index."""
    all_positions = Mosque.objects.values_list("latitude", "longitude")
    for radius_km in PROBE_RADII_KM:
        positions = all_positions.filter(_build_bounding_box(center, radius_km))[:MAX_RESULT_COUNT]
        if len(positions) >= NEAREST_COUNT:
            # The cutoff of any subset of mosques is an upper bound of the true cutoff.
            distances_km = (calculate_distance_km(center, Coordinates(*row)) for row in positions)
            return _calculate_cutoff_km(sorted(distances_km))
    return MAX_RADIUS_KM


def _calculate_cutoff_km(sorted_distances_km: list[float]) -> float:
    if len(sorted_distances_km) < NEAREST_COUNT:
        return MAX_RADIUS_KM
    return min(sorted_distances_km[NEAREST_COUNT - 1] + ROUNDING_MARGIN_KM, MAX_RADIUS_KM)


def _build_bounding_box(center: Coordinates, radius_km: float) -> Q:
    """Return the smallest latitude and longitude ranges that contain the circle."""
    angular_radius = radius_km / EARTH_RADIUS_KM
    south = center.latitude - degrees(angular_radius)
    north = center.latitude + degrees(angular_radius)
    latitude_range = Q(latitude__range=(south, north))
    if south <= -90 or north >= 90:
        # A circle around a pole spans every longitude.
        return latitude_range

    half_width = degrees(asin(min(1, sin(angular_radius) / cos(radians(center.latitude)))))
    west, east = center.longitude - half_width, center.longitude + half_width
    if west < -180:
        return latitude_range & (Q(longitude__gte=west + 360) | Q(longitude__lte=east))
    if east > 180:
        return latitude_range & (Q(longitude__gte=west) | Q(longitude__lte=east - 360))
    return latitude_range & Q(longitude__range=(west, east))
