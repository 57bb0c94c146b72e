from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.serializers import describe_errors
from places.selectors import search_places
from places.serializers import GeocodeQuerySerializer, GeocodeResultSerializer

NO_MATCH_MESSAGE = "No city or airport matches q."


class GeocodeView(APIView):
    @extend_schema(
        operation_id="geocodePlace",
        summary="Find a city or airport",
        parameters=[GeocodeQuerySerializer],
        responses={200: GeocodeResultSerializer, **describe_errors({404: NO_MATCH_MESSAGE})},
    )
    def get(self, request: Request) -> Response:
        parameters = GeocodeQuerySerializer(data=request.query_params)
        parameters.is_valid(raise_exception=True)
        matches = search_places(parameters.validated_data["q"])
        if not matches:
            raise NotFound(NO_MATCH_MESSAGE)
        best, *alternatives = matches
        return Response(GeocodeResultSerializer({**vars(best), "alternatives": alternatives}).data)
