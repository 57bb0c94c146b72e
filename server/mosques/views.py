from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.geometry import Coordinates
from core.serializers import describe_errors
from mosques.selectors import find_nearby_mosques
from mosques.serializers import MosqueQuerySerializer, MosqueSerializer


class MosqueListView(APIView):
    @extend_schema(
        operation_id="listMosques",
        summary="List nearby mosques",
        description=(
            "Nearest first within 128 km: the 20 nearest, plus any within 1.6 km beyond the "
            "20th, at most 500."
        ),
        parameters=[MosqueQuerySerializer],
        responses={200: MosqueSerializer(many=True), **describe_errors()},
    )
    def get(self, request: Request) -> Response:
        parameters = MosqueQuerySerializer(data=request.query_params)
        parameters.is_valid(raise_exception=True)
        center = Coordinates(parameters.validated_data["lat"], parameters.validated_data["lon"])
        return Response(MosqueSerializer(find_nearby_mosques(center), many=True).data)
