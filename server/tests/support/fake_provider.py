"""A stand-in for Apple's and Google's endpoints, written from their documentation."""

import hashlib
import time
from functools import cache
from typing import Any
from urllib.parse import parse_qsl
from uuid import uuid4

import httpx2
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from jose import jwk, jwt
from jose.backends.base import Key

CLIENT_IDS = {"apple": "com.example.daystone", "google": "web-client"}
ISSUERS = {"apple": "https://appleid.apple.com", "google": "https://accounts.google.com"}
REFRESH_TOKEN = "apple-refresh-token"


def serialize_key(key: rsa.RSAPrivateKey | ec.EllipticCurvePrivateKey) -> str:
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


APPLE_PRIVATE_KEY = serialize_key(ec.generate_private_key(ec.SECP256R1()))


@cache
def get_signing_key(key_id: str) -> Key:
    return jwk.construct(serialize_key(rsa.generate_private_key(65537, 2048)), "RS256")


def create_credential(
    provider: str = "apple", key_id: str = "first", signing_key_id: str = "", **overrides: Any
) -> dict[str, Any]:
    """Return a valid request body. `overrides` replace claims; None removes one."""
    nonce = uuid4().hex
    defaults = {
        "iss": ISSUERS[provider],
        "aud": CLIENT_IDS[provider],
        "sub": "subject-1",
        "exp": int(time.time()) + 600,
        "nonce": hashlib.sha256(nonce.encode()).hexdigest(),
    }
    claims = {name: value for name, value in (defaults | overrides).items() if value is not None}
    key = get_signing_key(signing_key_id or key_id)
    id_token = jwt.encode(claims, key, "RS256", {"kid": key_id})
    return {"provider": provider, "idToken": id_token, "nonce": nonce}


class FakeProvider(httpx2.BaseTransport):
    """Answers in process; no request reaches a network."""

    def __init__(self) -> None:
        self.key_ids = ["first"]
        self.failing_paths: set[str] = set()
        self.requests: list[httpx2.Request] = []

    def get_forms(self, path: str) -> list[dict[str, str]]:
        requests = [request for request in self.requests if request.url.path == path]
        return [dict(parse_qsl(request.content.decode())) for request in requests]

    def handle_request(self, request: httpx2.Request) -> httpx2.Response:
        self.requests.append(request)
        if request.url.path in self.failing_paths:
            return httpx2.Response(503)
        if request.url.path == "/token":
            return httpx2.Response(200, json={"refresh_token": REFRESH_TOKEN})
        if request.url.path == "/revoke":
            return httpx2.Response(200)
        keys = [
            get_signing_key(key_id).public_key().to_dict() | {"kid": key_id}
            for key_id in self.key_ids
        ]
        return httpx2.Response(200, json={"keys": keys})
