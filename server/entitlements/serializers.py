from typing import Any

from rest_framework import serializers


class EntitlementRequestSerializer(serializers.Serializer[Any]):
    platform = serializers.ChoiceField(
        ["ios", "android"], error_messages={"invalid_choice": "Must be ios or android."}
    )
    receipt = serializers.CharField(
        min_length=1, help_text="StoreKit 2 signed transaction, or Google Play purchase token."
    )

    def validate_receipt(self, receipt: str) -> str:
        # CharField would convert a JSON number to text.
        if not isinstance(self.initial_data["receipt"], str):
            raise serializers.ValidationError("Not a valid string.")
        return receipt


class EntitlementResultSerializer(serializers.Serializer[Any]):
    premium = serializers.BooleanField()
    expiresAt = serializers.DateTimeField(
        allow_null=True, help_text="End of the paid or grace period. Null unless premium."
    )
    productId = serializers.CharField(allow_null=True, help_text="Null unless premium.")
