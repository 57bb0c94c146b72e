# The browser preview, on any local port.
PREVIEW_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1)(:\d+)?$"
