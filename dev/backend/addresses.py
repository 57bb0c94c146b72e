import os

# An iPhone has no port forwarding, so it needs the computer's address on the local network.
SERVER_HOST = os.environ.get("DEV_SERVER_HOST") or "127.0.0.1"
# The browser preview, on any local port.
PREVIEW_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1)(:\d+)?$"
