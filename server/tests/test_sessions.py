import secrets
from base64 import urlsafe_b64encode
from datetime import timedelta

import pytest
from jose import jwt
from time_machine import Traveller

from daystone_server.settings import Settings
from tests.support.api_client import OTHER_EMAIL, ApiClient, get_auth_header, get_error

SESSION_EXPIRED = (401, "sessionExpired")


def encode_segment(text: str) -> str:
    return urlsafe_b64encode(text.encode()).decode().rstrip("=")


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "/backup"), ("PUT", "/backup"), ("DELETE", "/account"), ("DELETE", "/auth/session")],
)
def test_route_requires_a_token(client: ApiClient, method: str, path: str) -> None:
    assert get_error(client.request(method, path)) == SESSION_EXPIRED


def test_sign_out_revokes_the_token(client: ApiClient, token: str) -> None:
    client.delete("/auth/session", headers=get_auth_header(token))

    assert get_error(client.get_backup(token)) == SESSION_EXPIRED


def test_revoked_token_cannot_upload(client: ApiClient, token: str) -> None:
    client.delete("/auth/session", headers=get_auth_header(token))

    assert get_error(client.put_backup(token)) == SESSION_EXPIRED


def test_sign_out_keeps_other_sessions(client: ApiClient, token: str) -> None:
    client.delete("/auth/session", headers=get_auth_header(client.sign_in()))

    assert client.put_backup(token).status_code == 200


def test_expired_token_is_rejected(client: ApiClient, token: str, clock: Traveller) -> None:
    clock.shift(timedelta(days=366))

    assert get_error(client.get_backup(token)) == SESSION_EXPIRED


@pytest.mark.parametrize("key", ["", secrets.token_hex(32)], ids=["empty", "random"])
def test_token_signed_with_another_key_is_rejected(client: ApiClient, token: str, key: str) -> None:
    forged_token = jwt.encode(jwt.get_unverified_claims(token), key)

    assert get_error(client.get_backup(forged_token)) == SESSION_EXPIRED


def test_unsigned_token_is_rejected(client: ApiClient, token: str) -> None:
    header = encode_segment('{"alg":"none"}')

    assert get_error(client.get_backup(f"{header}.{token.split('.')[1]}.")) == SESSION_EXPIRED


def test_token_with_another_algorithm_is_rejected(
    client: ApiClient, token: str, settings: Settings
) -> None:
    claims = jwt.get_unverified_claims(token)
    other_token = jwt.encode(claims, settings.secret_key.get_secret_value(), "HS512")

    assert get_error(client.get_backup(other_token)) == SESSION_EXPIRED


@pytest.mark.parametrize("claim", ["aud", "exp", "sid", "sub"])
def test_token_without_a_required_claim_is_rejected(
    client: ApiClient, token: str, settings: Settings, claim: str
) -> None:
    claims = dict(jwt.get_unverified_claims(token))
    del claims[claim]
    incomplete_token = jwt.encode(claims, settings.secret_key.get_secret_value())

    assert get_error(client.get_backup(incomplete_token)) == SESSION_EXPIRED


def test_token_naming_another_user_than_its_session_is_rejected(
    client: ApiClient, token: str, settings: Settings
) -> None:
    other_user_id = jwt.get_unverified_claims(client.sign_in(OTHER_EMAIL))["sub"]
    claims = {**jwt.get_unverified_claims(token), "sub": other_user_id}
    mismatched_token = jwt.encode(claims, settings.secret_key.get_secret_value())

    assert get_error(client.get_backup(mismatched_token)) == SESSION_EXPIRED


@pytest.mark.parametrize(
    "header",
    ["", "[]", "{}", '{"alg":["HS256"]}', '{"alg":{}}', "[" * 5000],
    ids=["empty", "array", "no-alg", "array-alg", "object-alg", "nested"],
)
def test_token_with_a_malformed_header_is_rejected(client: ApiClient, header: str) -> None:
    assert get_error(client.get_backup(f"{encode_segment(header)}.e30.AAAA")) == SESSION_EXPIRED
