from datetime import timedelta
from typing import Any

import pytest
from jose import jwt
from time_machine import Traveller

from daystone_server.settings import Settings
from tests.support.api_client import EMAIL, ApiClient, get_error, send_concurrently
from tests.support.fake_provider import CLIENT_IDS, FakeProvider, create_credential

INVALID_ID_TOKEN = (401, "invalidIdToken")
PROVIDER_UNAVAILABLE = (503, "providerUnavailable")
GMAIL_ADDRESS = "daystone.player@gmail.com"


def get_account(client: ApiClient, credential: dict[str, Any]) -> Any:
    return client.sign_in_with_platform(credential).json()["account"]


@pytest.mark.parametrize(
    ("provider_name", "claims"),
    [
        ("apple", {}),
        ("apple", {"aud": ["another-app", CLIENT_IDS["apple"]]}),
        ("google", {"iss": "accounts.google.com"}),
        ("google", {"aud": "ios-client"}),
        ("google", {"at_hash": "access-token-hash"}),
    ],
)
def test_valid_id_token_is_accepted(
    client: ApiClient, provider_name: str, claims: dict[str, Any]
) -> None:
    token = client.sign_in_with_platform(create_credential(provider_name, **claims)).json()["token"]

    assert client.put_backup(token).status_code == 200


@pytest.mark.parametrize(
    "overrides",
    [
        {"aud": "another-app"},
        {"aud": ["another-app"]},
        {"aud": CLIENT_IDS["google"]},
        {"aud": None},
        {"iss": "https://accounts.google.com"},
        {"exp": 1_000_000_000},
        {"exp": None},
        {"sub": None},
        {"nonce": "another-nonce"},
        {"nonce": None},
        {"key_id": "unpublished"},
        {"signing_key_id": "unpublished"},
    ],
    ids=str,
)
def test_invalid_id_token_is_rejected(client: ApiClient, overrides: dict[str, Any]) -> None:
    response = client.sign_in_with_platform(create_credential(**overrides))

    assert get_error(response) == INVALID_ID_TOKEN


def test_symmetric_algorithm_is_rejected(client: ApiClient) -> None:
    credential = create_credential()
    claims = jwt.get_unverified_claims(credential["idToken"])
    credential["idToken"] = jwt.encode(claims, "shared-key", "HS256", {"kid": "first"})

    assert get_error(client.sign_in_with_platform(credential)) == INVALID_ID_TOKEN


@pytest.mark.parametrize("id_token", ["", "a.b.c", "é.é.é", "W1tb" * 2000 + ".e30.AA"], ids=len)
def test_malformed_id_token_is_rejected(client: ApiClient, id_token: str) -> None:
    response = client.sign_in_with_platform(create_credential() | {"idToken": id_token})

    assert get_error(response) == INVALID_ID_TOKEN


def test_apple_requires_the_nonce(client: ApiClient) -> None:
    response = client.sign_in_with_platform(create_credential() | {"nonce": None})

    assert get_error(response) == INVALID_ID_TOKEN


def test_nonce_is_accepted_once_under_concurrent_requests(client: ApiClient) -> None:
    credential = create_credential()

    responses = send_concurrently(lambda: client.sign_in_with_platform(credential), 4)

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


@pytest.mark.parametrize("signature_padding", ["", "=="])
def test_google_token_without_a_nonce_is_accepted_once(
    client: ApiClient, signature_padding: str
) -> None:
    credential = create_credential("google", nonce=None)
    del credential["nonce"]
    client.sign_in_with_platform(credential).raise_for_status()
    credential["idToken"] += signature_padding

    assert get_error(client.sign_in_with_platform(credential)) == INVALID_ID_TOKEN


def test_same_subject_is_the_same_account(client: ApiClient) -> None:
    first = get_account(client, create_credential(email=EMAIL, email_verified=True))

    assert get_account(client, create_credential()) == first


def test_same_subject_at_another_provider_is_another_account(client: ApiClient) -> None:
    apple_account = get_account(client, create_credential("apple"))

    assert get_account(client, create_credential("google")) != apple_account


@pytest.mark.parametrize(
    ("provider_name", "claims", "is_joined"),
    [
        ("apple", {"email": EMAIL, "email_verified": True}, True),
        ("apple", {"email": EMAIL.upper(), "email_verified": "true"}, True),
        ("apple", {"email": EMAIL, "email_verified": "false"}, False),
        ("apple", {"email": EMAIL}, False),
        ("google", {"email": GMAIL_ADDRESS, "email_verified": True}, True),
        ("google", {"email": GMAIL_ADDRESS, "email_verified": False}, False),
        ("google", {"email": EMAIL, "email_verified": True, "hd": "example.com"}, True),
        ("google", {"email": EMAIL, "email_verified": True}, False),
    ],
)
def test_identity_joins_an_email_account_only_if_authoritative_and_verified(
    client: ApiClient, provider_name: str, claims: dict[str, Any], is_joined: bool
) -> None:
    client.put_backup(client.sign_in(claims["email"]))

    token = client.sign_in_with_platform(create_credential(provider_name, **claims)).json()["token"]

    assert client.get_backup(token).status_code == (200 if is_joined else 404)


def test_unknown_key_ids_do_not_each_fetch_the_key_set(
    client: ApiClient, provider: FakeProvider, clock: Traveller
) -> None:
    for _ in range(3):
        client.sign_in_with_platform(create_credential(key_id="unpublished"))

    assert len(provider.requests) == 1


def test_rotated_key_is_fetched(
    client: ApiClient, provider: FakeProvider, clock: Traveller
) -> None:
    client.sign_in_with_platform(create_credential())
    provider.key_ids.append("second")
    clock.shift(timedelta(minutes=1))

    assert client.sign_in_with_platform(create_credential(key_id="second")).status_code == 200


def test_withdrawn_key_is_rejected_after_an_hour(
    client: ApiClient, provider: FakeProvider, clock: Traveller
) -> None:
    client.sign_in_with_platform(create_credential())
    provider.key_ids = ["second"]
    clock.shift(timedelta(hours=1))

    assert get_error(client.sign_in_with_platform(create_credential())) == INVALID_ID_TOKEN


def test_unavailable_key_set_is_a_503(client: ApiClient, provider: FakeProvider) -> None:
    provider.failing_paths.add("/keys")

    assert get_error(client.sign_in_with_platform(create_credential())) == PROVIDER_UNAVAILABLE


def test_provider_without_client_ids_is_a_503(client: ApiClient, settings: Settings) -> None:
    settings.apple_client_ids = []

    assert get_error(client.sign_in_with_platform(create_credential())) == PROVIDER_UNAVAILABLE


def test_failed_code_exchange_does_not_block_sign_in(
    client: ApiClient, provider: FakeProvider
) -> None:
    provider.failing_paths.add("/token")

    response = client.sign_in_with_platform(create_credential() | {"authorizationCode": "code"})

    assert response.status_code == 200
