"""Driving time estimated from straight-line distance, without a routing service."""

from math import ceil

ROAD_DETOUR_FACTOR = 1.3
URBAN_DISTANCE_KM = 10
URBAN_SPEED_KMH = 30
HIGHWAY_SPEED_KMH = 80


def estimate_drive_minutes(straight_km: float) -> int:
    road_km = straight_km * ROAD_DETOUR_FACTOR
    urban_km = min(road_km, URBAN_DISTANCE_KM)
    hours = urban_km / URBAN_SPEED_KMH + (road_km - urban_km) / HIGHWAY_SPEED_KMH
    return max(1, ceil(hours * 60))
