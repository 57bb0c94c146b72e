from typing import Any

from drf_spectacular.utils import OpenApiResponse
from rest_framework import serializers

COMMON_ERROR_DESCRIPTIONS = {
    400: "A parameter is missing or invalid.",
    413: "The request body exceeds 64 KB.",
    429: "The client address exceeded the request rate. See the Retry-After header.",
    503: "The database is unreachable.",
}


class ApiErrorSerializer(serializers.Serializer[Any]):
    code = serializers.CharField(help_text="Stable identifier of the cause.")
    message = serializers.CharField(help_text="Explanation for developers, in English.")


def describe_errors(descriptions: dict[int, str] | None = None) -> dict[int, OpenApiResponse]:
    """Return the OpenAPI error responses of every endpoint, extended by `descriptions`."""
    merged_descriptions = COMMON_ERROR_DESCRIPTIONS | (descriptions or {})
    return {
        status: OpenApiResponse(ApiErrorSerializer, description)
        for status, description in sorted(merged_descriptions.items())
    }
