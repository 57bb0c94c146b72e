from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.errors import ServiceUnavailableError
from core.models import Dataset


class HealthView(APIView):
    """Readiness probe: 200 once the database is reachable and holds both datasets."""

    throttle_classes = ()

    @extend_schema(exclude=True)
    def get(self, request: Request) -> Response:
        loaded_names = set(Dataset.objects.values_list("name", flat=True))
        if missing_names := [name for name in Dataset.Name.values if name not in loaded_names]:
            message = f"Datasets not loaded: {', '.join(missing_names)}."
            raise ServiceUnavailableError(message, "dataset_missing")
        return Response({"status": "ok"})
