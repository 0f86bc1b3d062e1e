from collections.abc import Iterator
from contextlib import contextmanager

import pytest
from starlette.testclient import WebSocketTestSession
from starlette.websockets import WebSocketDisconnect

from daystone_server.backups import event_routes
from tests.support.api_client import EMAIL, OTHER_EMAIL, ApiClient, get_auth_header


@contextmanager
def open_subscription(client: ApiClient, token: str) -> Iterator[WebSocketTestSession]:
    with client.websocket_connect("/backup/events") as socket:
        socket.send_json({"token": token})
        assert socket.receive_json()["type"] == "connected"
        yield socket


def test_upload_is_reported_to_another_device(client: ApiClient, token: str) -> None:
    with open_subscription(client, client.sign_in()) as socket:
        revision = client.put_backup(token).json()["revision"]

        assert socket.receive_json() == {"type": "backupChanged", "revision": revision}


def test_upload_is_not_reported_to_its_own_session(client: ApiClient, token: str) -> None:
    with open_subscription(client, token) as socket:
        client.put_backup(token)
        expected_revision = client.put_backup(client.sign_in()).json()["revision"]

        assert socket.receive_json()["revision"] == expected_revision


def test_upload_is_not_reported_to_another_user(client: ApiClient, token: str) -> None:
    with open_subscription(client, token) as socket:
        client.put_backup(client.sign_in(OTHER_EMAIL))
        expected_revision = client.put_backup(client.sign_in()).json()["revision"]

        assert socket.receive_json()["revision"] == expected_revision


def test_deletion_is_reported_and_closes_the_socket(client: ApiClient, token: str) -> None:
    with open_subscription(client, client.sign_in()) as socket:
        client.delete_account(token)

        assert socket.receive_json() == {"type": "accountDeleted"}
        assert socket.receive()["type"] == "websocket.close"


def test_deletion_through_the_form_is_reported(client: ApiClient, token: str) -> None:
    with open_subscription(client, token) as socket:
        client.post("/account/delete", data={"email": EMAIL, "code": client.receive_code()})

        assert socket.receive_json() == {"type": "accountDeleted"}


def test_sign_out_ends_the_subscription(client: ApiClient, token: str) -> None:
    with open_subscription(client, token) as socket:
        client.delete("/auth/session", headers=get_auth_header(token))

        assert socket.receive_json() == {"type": "sessionExpired"}


def test_invalid_token_is_rejected(client: ApiClient) -> None:
    with client.websocket_connect("/backup/events") as socket:
        socket.send_json({"token": "forged"})

        assert socket.receive_json() == {"type": "sessionExpired"}


@pytest.mark.parametrize("message", ["", "{}", '{"token":1}', "[" * 5000], ids=len)
def test_malformed_first_message_closes_the_socket(client: ApiClient, message: str) -> None:
    with client.websocket_connect("/backup/events") as socket:
        socket.send_text(message)

        assert socket.receive()["code"] == 1008


def test_token_in_the_url_does_not_authenticate(
    client: ApiClient, token: str, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(event_routes, "AUTHENTICATION_TIMEOUT_SECONDS", 0.05)

    with (
        client.websocket_connect(f"/backup/events?token={token}") as socket,
        pytest.raises(WebSocketDisconnect),
    ):
        socket.receive_json()
