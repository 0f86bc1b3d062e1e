from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import Any

from fastapi import FastAPI
from fastapi.testclient import TestClient
from httpx2 import Response
from sqlalchemy import func, select

from daystone_server.database import Base, Database
from tests.support.mailbox import Mailbox

EMAIL = "player@example.com"
OTHER_EMAIL = "other@example.com"
PAYLOAD = {"solvedDays": [0, 1, 2]}


class ApiClient(TestClient):
    """A test client with a method for each request that tests repeat."""

    def __init__(self, app: FastAPI, mailbox: Mailbox, host: str = "192.0.2.1") -> None:
        super().__init__(app, client=(host, 50000))
        self.mailbox = mailbox

    def request_code(self, email: str = EMAIL, language: str = "en") -> Response:
        headers = {"Accept-Language": language}
        return self.post("/auth/code/request", json={"email": email}, headers=headers)

    def receive_code(self, email: str = EMAIL) -> str:
        self.request_code(email).raise_for_status()
        return self.mailbox.get_last_code()

    def verify_code(self, code: str, email: str = EMAIL) -> Response:
        return self.post("/auth/code/verify", json={"email": email, "code": code})

    def sign_in(self, email: str = EMAIL) -> str:
        token: str = self.verify_code(self.receive_code(email), email).json()["token"]
        return token

    def sign_in_with_platform(self, credential: dict[str, Any]) -> Response:
        return self.post("/auth/platform", json=credential)

    def get_backup(self, token: str) -> Response:
        return self.get("/backup", headers=get_auth_header(token))

    def put_backup(
        self,
        token: str,
        precondition: dict[str, str] | None = None,
        payload: dict[str, Any] = PAYLOAD,
        schema_version: int = 1,
    ) -> Response:
        body = {"payload": payload, "schemaVersion": schema_version}
        return self.put("/backup", json=body, headers=get_auth_header(token) | (precondition or {}))

    def delete_account(self, token: str) -> Response:
        return self.delete("/account", headers=get_auth_header(token))


def get_auth_header(token: str) -> dict[str, str]:
    return {"Authorization": f"Bearer {token}"}


def get_error(response: Response) -> tuple[int, str]:
    return response.status_code, response.json()["code"]


def get_wrong_code(code: str) -> str:
    return "000001" if code == "000000" else "000000"


def send_concurrently(send_request: Callable[[], Response], request_count: int) -> list[Response]:
    with ThreadPoolExecutor(request_count) as executor:
        futures = [executor.submit(send_request) for _ in range(request_count)]
        return [future.result() for future in futures]


def count_rows(database: Database, model: type[Base]) -> int:
    with database.read() as transaction:
        return transaction.execute(select(func.count()).select_from(model)).scalar_one()


def read_database_files(database: Database) -> bytes:
    return b"".join(path.read_bytes() for path in database.path.parent.glob("*.sqlite3*"))
