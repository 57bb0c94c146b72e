"""Conversion of every failure to the API's one error shape, `{code, message}`."""

import logging

from django.db import InterfaceError, OperationalError
from django.http import HttpRequest, JsonResponse
from rest_framework.exceptions import APIException, ValidationError
from rest_framework.response import Response
from rest_framework.views import exception_handler

logger = logging.getLogger(__name__)


class ServiceUnavailableError(APIException):
    status_code = 503


def build_error_response(status: int, code: str, message: str) -> JsonResponse:
    return JsonResponse({"code": code, "message": message}, status=status)


def handle_api_exception(exception: Exception, context: dict[str, object]) -> Response | None:
    if isinstance(exception, OperationalError | InterfaceError):
        logger.error("Database unavailable: MySQL error %s", exception.args[:1])
        exception = ServiceUnavailableError("The database is unreachable.", "database_unavailable")
    response = exception_handler(exception, context)
    if response is not None and isinstance(exception, APIException):
        response.data = _serialize_exception(exception)
    return response


def _serialize_exception(exception: APIException) -> dict[str, object]:
    if isinstance(exception, ValidationError) and isinstance(exception.detail, dict):
        messages = (
            f"{field}: {message}"
            for field, errors in exception.detail.items()
            for message in errors
        )
        return {"code": "invalid_request", "message": " ".join(messages)}
    return {"code": exception.get_codes(), "message": exception.detail}


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(400, "invalid_request", "The host or query string is invalid.")


def handle_unknown_path(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(404, "unknown_path", "No endpoint has this path.")


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return build_error_response(500, "server_error", "The server failed to handle the request.")
