import asyncio
import json
from collections.abc import AsyncIterator

import httpx2
import pytest
from fastapi import FastAPI

from daystone_server.body_limit import MAX_BACKUP_BODY_BYTES
from tests.support.api_client import EMAIL, ApiClient, get_auth_header, get_error

JSON_HEADER = {"Content-Type": "application/json"}
MEBIBYTE = 1024 * 1024
INVALID_REQUEST = (422, "invalidRequest")
PAYLOAD_TOO_LARGE = (413, "payloadTooLarge")

JSON_ROUTES = [
    ("POST", "/auth/code/request"),
    ("POST", "/auth/code/verify"),
    ("POST", "/auth/platform"),
    ("POST", "/events"),
    ("PUT", "/backup"),
]
MALFORMED_BODIES = {
    "empty": b"",
    "truncated": b'{"email":',
    "array": b"[]",
    "null": b"null",
    "not-a-number": b"NaN",
    "invalid-utf-8": b'{"email":"\xff"}',
    "long-integer": b"1" * 10_000,
    "deeply-nested": b"[" * 8000 + b"]" * 8000,
}
INVALID_UPLOADS = {
    "array-payload": b'{"schemaVersion":1,"payload":[]}',
    "missing-version": b'{"payload":{}}',
    "boolean-version": b'{"schemaVersion":true,"payload":{}}',
    "negative-version": b'{"schemaVersion":-1,"payload":{}}',
    "huge-version": b'{"schemaVersion":99999999999999999999,"payload":{}}',
    "not-a-number": b'{"schemaVersion":1,"payload":{"a":NaN}}',
    "lone-surrogate": b'{"schemaVersion":1,"payload":{"a":"\\ud800"}}',
    "invalid-utf-8": b'{"schemaVersion":1,"payload":{"a":"\xff"}}',
    "trailing-comma": b'{"schemaVersion":1,"payload":{"a":[1,]}}',
    "null-payload": b'{"schemaVersion":1,"payload":null}',
    "nested-250": b'{"schemaVersion":1,"payload":{"a":' + b"[" * 250 + b"]" * 250 + b"}}",
    "nested-1000000": b'{"schemaVersion":1,"payload":{"a":' + b"[" * 1_000_000,
}


@pytest.mark.parametrize(("method", "path"), JSON_ROUTES)
@pytest.mark.parametrize("body", MALFORMED_BODIES.values(), ids=list(MALFORMED_BODIES))
def test_malformed_body_is_rejected(
    client: ApiClient, token: str, method: str, path: str, body: bytes
) -> None:
    headers = JSON_HEADER | get_auth_header(token)

    assert get_error(client.request(method, path, content=body, headers=headers)) == INVALID_REQUEST


@pytest.mark.parametrize("body", INVALID_UPLOADS.values(), ids=list(INVALID_UPLOADS))
def test_invalid_upload_is_rejected(client: ApiClient, token: str, body: bytes) -> None:
    response = client.put("/backup", content=body, headers=JSON_HEADER | get_auth_header(token))

    assert get_error(response) == INVALID_REQUEST


def test_payload_just_below_the_nesting_limit_is_stored(client: ApiClient, token: str) -> None:
    payload = {"a": json.loads("[" * 195 + "]" * 195)}
    client.put_backup(token, payload=payload)

    assert client.get_backup(token).json()["payload"] == payload


@pytest.mark.parametrize(
    "email",
    [
        "",
        "player",
        5,
        "a@example.com,b@example.com",
        "Player <a@example.com>",
        "a@example.com\r\nBcc: b@example.com",
        "=?utf-8?q?a=0Ab?=@example.com",
        "a\u0000@example.com",
        "\ud800@example.com",
        pytest.param("a" * 10_000 + "@example.com", id="long"),
    ],
    ids=ascii,
)
def test_invalid_address_is_rejected(client: ApiClient, email: object) -> None:
    body = json.dumps({"email": email})

    response = client.post("/auth/code/request", content=body, headers=JSON_HEADER)

    assert get_error(response) == (422, "invalidEmail")


@pytest.mark.parametrize("code", ["", "12345", "1234567", "١٢٣٤٥٦", "\ud800", 123456], ids=ascii)
def test_invalid_code_is_rejected(client: ApiClient, code: object) -> None:
    body = json.dumps({"email": EMAIL, "code": code})

    response = client.post("/auth/code/verify", content=body, headers=JSON_HEADER)

    assert get_error(response) == INVALID_REQUEST


@pytest.mark.parametrize("field", ["provider", "idToken", "nonce", "authorizationCode"])
def test_lone_surrogate_in_a_credential_is_rejected(client: ApiClient, field: str) -> None:
    body = json.dumps({"provider": "apple", "idToken": "token", field: "\ud800"})

    response = client.post("/auth/platform", content=body, headers=JSON_HEADER)

    assert get_error(response) == INVALID_REQUEST


def test_malformed_form_is_rejected(client: ApiClient) -> None:
    headers = {"Content-Type": "multipart/form-data; boundary=x"}

    response = client.post("/account/delete", content=b"malformed", headers=headers)

    assert get_error(response) == INVALID_REQUEST


@pytest.mark.parametrize("path", ["/auth/code/request", "/account/delete"])
def test_oversized_body_is_rejected_on_other_routes(client: ApiClient, path: str) -> None:
    assert get_error(client.post(path, data={"email": "a" * 20_000})) == PAYLOAD_TOO_LARGE


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413)])
def test_backup_body_limit_is_five_mebibytes(
    client: ApiClient, token: str, excess_bytes: int, expected_status: int
) -> None:
    body = b'{"schemaVersion":1,"payload":{}}'.ljust(MAX_BACKUP_BODY_BYTES + excess_bytes)

    response = client.put("/backup", content=body, headers=get_auth_header(token))

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("length_header", "expected_chunk_count"),
    [({"Content-Length": str(50 * MEBIBYTE)}, 0), ({}, 6)],
)
def test_oversized_backup_is_rejected_before_it_is_read_whole(
    app: FastAPI, token: str, length_header: dict[str, str], expected_chunk_count: int
) -> None:
    chunk_count = 0

    async def generate_chunks() -> AsyncIterator[bytes]:
        nonlocal chunk_count
        while chunk_count < 50:
            chunk_count += 1
            yield b" " * MEBIBYTE

    async def stream_upload() -> httpx2.Response:
        transport = httpx2.ASGITransport(app)
        headers = get_auth_header(token) | length_header
        async with httpx2.AsyncClient(transport=transport, base_url="http://testserver") as client:
            return await client.put("/backup", content=generate_chunks(), headers=headers)

    assert get_error(asyncio.run(stream_upload())) == PAYLOAD_TOO_LARGE
    assert chunk_count == expected_chunk_count


def test_unknown_path_has_a_stable_code(client: ApiClient) -> None:
    assert get_error(client.get("/unknown")) == (404, "routeNotFound")


def test_unsupported_method_has_a_stable_code(client: ApiClient) -> None:
    assert get_error(client.patch("/backup")) == (405, "methodNotAllowed")
