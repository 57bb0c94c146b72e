from math import isnan
from typing import Any

from rest_framework import serializers


def reject_nan(value: float) -> None:
    """NaN passes the range validators, because every comparison with it is false."""
    if isnan(value):
        raise serializers.ValidationError("A finite number is required.")


class MosqueQuerySerializer(serializers.Serializer[Any]):
    lat = serializers.FloatField(min_value=-90, max_value=90, validators=[reject_nan])
    lon = serializers.FloatField(min_value=-180, max_value=180, validators=[reject_nan])


class MosqueSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(help_text="Local name, or empty.")
    nameAr = serializers.CharField(source="arabic_name", help_text="Arabic name, or empty.")
    lat = serializers.FloatField(source="latitude", min_value=-90, max_value=90)
    lon = serializers.FloatField(source="longitude", min_value=-180, max_value=180)
    straightKm = serializers.FloatField(
        source="rounded_distance_km", min_value=0, help_text="Great-circle distance."
    )
    driveMin = serializers.IntegerField(
        source="drive_minutes", min_value=1, help_text="Driving time estimated from straightKm."
    )
