"""A generated stand-in for Apple's certificate chain, which signs transactions as Apple does."""

import base64
import json
from datetime import UTC, datetime

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
LEAF_OID = "1.2.840.113635.100.6.11.1"
YEAR_2021_MILLISECONDS = 1_609_459_200_000
YEAR_2100_MILLISECONDS = 4_102_444_800_000
DEFAULT_CLAIMS = {
    "bundleId": "app.sukun",
    "productId": "app.sukun.premium.monthly",
    "originalTransactionId": "1000",
    "environment": "Production",
    "signedDate": YEAR_2021_MILLISECONDS,
    "expiresDate": YEAR_2100_MILLISECONDS,
}


def generate_key():
    return ec.generate_private_key(ec.SECP256R1())


def serialize_key(key):
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())


def issue_certificate(name, key, issuer_name, issuer_key, marker_oid=None):
    """Return a DER certificate that was valid at the signing date and has since expired."""
    is_authority = marker_oid != LEAF_OID
    key_usage = x509.KeyUsage(
        digital_signature=True,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        encipher_only=False,
        decipher_only=False,
    )
    issuer_key_id = x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key())
    builder = (
        x509.CertificateBuilder()
        .subject_name(x509.Name.from_rfc4514_string(f"CN={name}"))
        .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer_name}"))
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(datetime(2020, 1, 1, tzinfo=UTC))
        .not_valid_after(datetime(2022, 1, 1, tzinfo=UTC))
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(key.public_key()), critical=False)
        .add_extension(issuer_key_id, critical=False)
    )
    if marker_oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\x05\x00")
        builder = builder.add_extension(marker, critical=False)
    return builder.sign(issuer_key, hashes.SHA256()).public_bytes(Encoding.DER)


class AppleSigner:
    def __init__(self):
        root_key, intermediate_key, self.leaf_key = generate_key(), generate_key(), generate_key()
        self.chain = [
            issue_certificate("Leaf", self.leaf_key, "Intermediate", intermediate_key, LEAF_OID),
            issue_certificate("Intermediate", intermediate_key, "Root", root_key, INTERMEDIATE_OID),
            issue_certificate("Root", root_key, "Root", root_key),
        ]

    def sign_claims(self, **claims):
        headers = {"x5c": [base64.b64encode(certificate).decode() for certificate in self.chain]}
        return jwt.encode(DEFAULT_CLAIMS | claims, self.leaf_key, "ES256", headers)

    def write_configuration(self, directory):
        """Write the root and an API key to `directory` and return their environment variables."""
        (directory / "root.cer").write_bytes(self.chain[-1])
        (directory / "key.p8").write_bytes(serialize_key(generate_key()))
        return {
            "APPLE_APP_ID": "1234",
            "APPLE_ISSUER_ID": "issuer",
            "APPLE_KEY_ID": "key",
            "APPLE_PRIVATE_KEY_PATH": str(directory / "key.p8"),
            "APPLE_ROOT_CERTIFICATE_PATHS": str(directory / "root.cer"),
        }

    def configure_settings(self, settings, directory):
        for name, value in self.write_configuration(directory).items():
            setattr(settings, name, [value] if name.endswith("_PATHS") else value)


def tamper_with_claims(receipt, **claims):
    header, _, signature = receipt.split(".")
    payload = jwt.utils.base64url_encode(json.dumps(DEFAULT_CLAIMS | claims).encode()).decode()
    return f"{header}.{payload}.{signature}"
