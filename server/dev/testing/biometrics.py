import base64

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import padding, rsa
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat


class BiometricKey:
    """A key pair with the formats that react-native-biometrics uses on iOS and Android."""

    def __init__(self, key_size: int = 2048) -> None:
        self._private_key = rsa.generate_private_key(public_exponent=65537, key_size=key_size)
        der_bytes = self._private_key.public_key().public_bytes(
            Encoding.DER, PublicFormat.SubjectPublicKeyInfo
        )
        self.public_key = base64.b64encode(der_bytes).decode()

    def sign_challenge(self, challenge: dict[str, str]) -> dict[str, str]:
        """Return `{challengeId, signature}` for a challenge in an API response."""
        payload = challenge["payload"].encode()
        signature = self._private_key.sign(payload, padding.PKCS1v15(), hashes.SHA256())
        return {"challengeId": challenge["id"], "signature": base64.b64encode(signature).decode()}
