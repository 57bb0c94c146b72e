import copy
import logging
import re
import traceback

QUERY_STRING_PATTERN = re.compile(r"\?.*?(?= HTTP/\d|$)", re.DOTALL)
# gunicorn continues this message with the client address and part of the request.
INVALID_REQUEST_PATTERN = re.compile(r"(?<=^Invalid request) from .*", re.DOTALL)


class RedactingFormatter(logging.Formatter):
    """Omits query strings and exception messages, which can quote a request's values."""

    def format(self, record: logging.LogRecord) -> str:
        redacted_record = copy.copy(record)
        message = INVALID_REQUEST_PATTERN.sub("", record.getMessage())
        redacted_record.msg = QUERY_STRING_PATTERN.sub("", message)
        redacted_record.args = None
        if record.exc_info and record.exc_info[0]:
            exception_type, _, exception_traceback = record.exc_info
            frames = "".join(traceback.format_tb(exception_traceback))
            redacted_record.exc_text = frames + exception_type.__qualname__
        return super().format(redacted_record)
