from typing import Any

from rest_framework import serializers

from mosques.driving import estimate_drive_minutes
from mosques.selectors import NearbyMosque


class MosqueQuerySerializer(serializers.Serializer[Any]):
    lat = serializers.FloatField(min_value=-90, max_value=90)
    lon = serializers.FloatField(min_value=-180, max_value=180)


class MosqueSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(help_text="Local name, or empty.")
    nameAr = serializers.CharField(help_text="Arabic name, or empty.")
    lat = serializers.FloatField(min_value=-90, max_value=90)
    lon = serializers.FloatField(min_value=-180, max_value=180)
    straightKm = serializers.FloatField(min_value=0, help_text="Great-circle distance.")
    driveMin = serializers.IntegerField(
        min_value=1, help_text="Driving time estimated from straightKm."
    )

    def to_representation(self, instance: NearbyMosque) -> dict[str, object]:
        # Field-by-field serialization would take a third of the request's time in a dense city.
        return {
            "name": instance.name,
            "nameAr": instance.arabic_name,
            "lat": instance.latitude,
            "lon": instance.longitude,
            "straightKm": round(instance.distance_km, 3),
            "driveMin": estimate_drive_minutes(instance.distance_km),
        }
