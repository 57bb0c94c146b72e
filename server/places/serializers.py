from typing import Any

from rest_framework import serializers

from places.models import Place

MAX_QUERY_LENGTH = 100


class GeocodeQuerySerializer(serializers.Serializer[Any]):
    q = serializers.CharField(
        min_length=1,
        max_length=MAX_QUERY_LENGTH,
        help_text="A city, an airport or a prefix of one, then optionally a region or country.",
    )


class PlaceSerializer(serializers.Serializer[Any]):
    name = serializers.CharField()
    lat = serializers.FloatField(source="place.latitude", min_value=-90, max_value=90)
    lon = serializers.FloatField(source="place.longitude", min_value=-180, max_value=180)
    tz = serializers.CharField(source="place.time_zone", help_text="IANA time zone.")
    country = serializers.CharField(source="place.country_code", help_text="ISO 3166-1 alpha-2.")
    region = serializers.CharField(source="region_name", help_text="State or province, or empty.")
    kind = serializers.ChoiceField(Place.Kind.values, source="place.kind")
    code = serializers.CharField(source="place.iata_code", help_text="IATA code, or empty.")
    city = serializers.CharField(source="city_name", help_text="An airport's city, else the name.")


class GeocodeResultSerializer(PlaceSerializer):
    alternatives = PlaceSerializer(many=True, help_text="Up to 7 further matches, best first.")
