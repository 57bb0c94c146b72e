from typing import Any

from rest_framework import serializers


class MosqueQuerySerializer(serializers.Serializer[Any]):
    lat = serializers.FloatField(min_value=-90, max_value=90)
    lon = serializers.FloatField(min_value=-180, max_value=180)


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
