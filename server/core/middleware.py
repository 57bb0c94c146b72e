from collections.abc import Callable

from django.conf import settings
from django.http import HttpRequest, HttpResponse

from core.errors import build_error_response

RequestHandler = Callable[[HttpRequest], HttpResponse]


def limit_request_body(get_response: RequestHandler) -> RequestHandler:
    """Reject a Content-Length over DATA_UPLOAD_MAX_MEMORY_SIZE without reading the body."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        limit_bytes = settings.DATA_UPLOAD_MAX_MEMORY_SIZE
        content_length = str(request.META.get("CONTENT_LENGTH", ""))
        if content_length.isdecimal() and int(content_length) > limit_bytes:
            message = f"The request body exceeds {limit_bytes} bytes."
            return build_error_response(413, "body_too_large", message)
        return get_response(request)

    return handle_request
