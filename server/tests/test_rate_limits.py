from datetime import timedelta

import pytest
from fastapi import FastAPI
from time_machine import Traveller

from daystone_server.settings import Settings
from tests.support.api_client import EMAIL, OTHER_EMAIL, ApiClient, get_error
from tests.support.fake_provider import create_credential
from tests.support.mailbox import Mailbox


def test_sixth_code_request_of_an_address_gets_retry_after(
    client: ApiClient, clock: Traveller
) -> None:
    for _ in range(5):
        client.receive_code()
    clock.shift(timedelta(minutes=10))

    response = client.request_code()

    assert get_error(response) == (429, "rateLimited")
    assert response.headers["Retry-After"] == "3000"


def test_address_limit_does_not_affect_another_address(client: ApiClient) -> None:
    for _ in range(5):
        client.receive_code()

    assert client.request_code(OTHER_EMAIL).status_code == 204


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/auth/code/request", {"email": EMAIL}),
        ("/auth/code/verify", {"email": EMAIL, "code": "000000"}),
        ("/auth/platform", create_credential()),
        ("/events", {"name": "renderError"}),
    ],
)
def test_route_is_limited_per_client(
    client: ApiClient, settings: Settings, path: str, body: dict[str, str]
) -> None:
    settings.client_requests_per_hour = 1
    client.post(path, json=body)

    assert get_error(client.post(path, json=body)) == (429, "rateLimited")


@pytest.mark.parametrize(
    ("first_host", "second_host", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 204),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 204),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
    ],
)
@pytest.mark.usefixtures("client")
def test_client_is_an_ipv4_address_or_an_ipv6_network(
    app: FastAPI,
    mailbox: Mailbox,
    settings: Settings,
    first_host: str,
    second_host: str,
    expected_status: int,
) -> None:
    settings.client_requests_per_hour = 1
    ApiClient(app, mailbox, first_host).request_code()

    assert ApiClient(app, mailbox, second_host).request_code().status_code == expected_status
