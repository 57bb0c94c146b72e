import logging

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.errors import ServiceUnavailableError
from core.serializers import describe_errors
from entitlements.serializers import EntitlementRequestSerializer, EntitlementResultSerializer
from entitlements.services import find_premium_subscription
from entitlements.verifier import StoreUnavailableError

logger = logging.getLogger(__name__)

STORE_UNAVAILABLE_MESSAGE = "The store is unreachable, throttling or not configured."


class EntitlementCheckView(APIView):
    @extend_schema(
        operation_id="checkEntitlement",
        summary="Verify a store receipt",
        description="An invalid, expired or refunded receipt is 200 with `premium: false`.",
        request=EntitlementRequestSerializer,
        responses={
            200: EntitlementResultSerializer,
            **describe_errors({415: "The body is not JSON.", 503: STORE_UNAVAILABLE_MESSAGE}),
        },
    )
    def post(self, request: Request) -> Response:
        body = EntitlementRequestSerializer(data=request.data)
        body.is_valid(raise_exception=True)
        platform = body.validated_data["platform"]
        try:
            subscription = find_premium_subscription(platform, body.validated_data["receipt"])
        except StoreUnavailableError as error:
            logger.error("Store unavailable for platform %s: %s", platform, error)
            raise ServiceUnavailableError(STORE_UNAVAILABLE_MESSAGE, "store_unavailable") from error
        result = {
            "premium": subscription is not None,
            "expiresAt": subscription.expires_at if subscription else None,
            "productId": subscription.product_id if subscription else None,
        }
        return Response(EntitlementResultSerializer(result).data)
