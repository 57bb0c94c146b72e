"""A fake of the backend that needs no database. `PUT /mode` makes it fail on demand."""

import argparse
import json
import time
from datetime import UTC, datetime
from pathlib import Path

from flask import Blueprint, Flask, abort, current_app, request
from flask.typing import ResponseReturnValue
from flask_cors import CORS
from werkzeug.exceptions import HTTPException

from core.geometry import Coordinates, calculate_distance_km
from dev.backend.addresses import PREVIEW_ORIGIN_PATTERN
from dev.backend.receipts import DevelopmentVerifier
from mosques.driving import estimate_drive_minutes

MODES = ("ok", "timeout", "error", "malformed", "empty")
ERROR_CODES = {400: "invalid_request", 404: "not_found", 405: "method_not_allowed"}
# Longer than the app's 8 s timeout.
TIMEOUT_DELAY_SECONDS = 10
MOSQUE_SPACING_DEGREES = 0.008
SAMPLES = json.loads(Path(__file__).with_name("fake_samples.json").read_bytes())

api = Blueprint("api", __name__)


@api.before_request
def simulate_failure() -> ResponseReturnValue | None:
    mode = current_app.config["MODE"]
    if request.method == "OPTIONS":
        return None
    if mode == "timeout":
        time.sleep(TIMEOUT_DELAY_SECONDS)
    if mode == "error":
        abort(500, "Simulated failure.")
    return {"unexpected": True} if mode == "malformed" else None


@api.get("/geocode")
def geocode_place() -> ResponseReturnValue:
    name = request.args.get("q", "").split(",")[0].strip().casefold()
    if not name:
        abort(400, "q is required.")
    matches = [
        place
        for place in SAMPLES["places"]
        if name in place["name"].casefold() or name == place["code"].casefold()
    ]
    if not matches or is_empty_mode():
        abort(404, "No city or airport matches q.")
    return {**matches[0], "alternatives": matches[1:8]}


@api.get("/mosques")
def list_mosques() -> ResponseReturnValue:
    """Return the sample mosques in a line from the requested point towards the equator."""
    center = Coordinates(read_degrees("lat", 90), read_degrees("lon", 180))
    step = -MOSQUE_SPACING_DEGREES if center.latitude > 0 else MOSQUE_SPACING_DEGREES
    mosques = []
    for index, names in enumerate([] if is_empty_mode() else SAMPLES["mosques"], start=1):
        position = Coordinates(round(center.latitude + index * step, 5), center.longitude)
        distance_km = calculate_distance_km(center, position)
        mosques.append(
            {
                **names,
                "lat": position.latitude,
                "lon": position.longitude,
                "straightKm": round(distance_km, 3),
                "driveMin": estimate_drive_minutes(distance_km),
            }
        )
    return mosques


@api.post("/entitlement/check")
def check_entitlement() -> ResponseReturnValue:
    for product_id, expires_at in DevelopmentVerifier().fetch_subscriptions(read_field("receipt")):
        if expires_at > datetime.now(UTC) and not is_empty_mode():
            return {"premium": True, "expiresAt": expires_at.isoformat(), "productId": product_id}
    return {"premium": False, "expiresAt": None, "productId": None}


def set_mode() -> ResponseReturnValue:
    mode = read_field("mode")
    if mode not in MODES:
        abort(400, f"mode must be one of {', '.join(MODES)}.")
    current_app.config["MODE"] = mode
    return {"mode": mode}


def is_empty_mode() -> bool:
    return bool(current_app.config["MODE"] == "empty")


def read_degrees(name: str, limit: int) -> float:
    value = request.args.get(name, type=float)
    if value is None or not -limit <= value <= limit:
        abort(400, f"{name} must be a number from -{limit} to {limit}.")
    return value


def read_field(name: str) -> str:
    body = request.get_json(silent=True)
    if not isinstance(body, dict) or not body.get(name):
        abort(400, f"The body must be a JSON object with {name}.")
    return str(body[name])


def serialize_error(error: HTTPException) -> ResponseReturnValue:
    status = error.code or 500
    return {"code": ERROR_CODES.get(status, "server_error"), "message": error.description}, status


def create_app() -> Flask:
    app = Flask(__name__)
    app.config["MODE"] = "ok"
    CORS(app, origins=[PREVIEW_ORIGIN_PATTERN])
    app.register_blueprint(api)
    app.add_url_rule("/health", "health", lambda: {"status": "ok"})
    app.add_url_rule("/mode", view_func=set_mode, methods=["PUT"])
    app.register_error_handler(HTTPException, serialize_error)
    return app


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, default=8001)
    create_app().run(port=parser.parse_args().port, load_dotenv=False)
