import os
import secrets
import shutil
import socket
from collections.abc import Iterator
from contextlib import closing
from pathlib import Path

import pytest
import time_machine
from aiosmtpd.controller import Controller
from fastapi import FastAPI
from pydantic import SecretStr

from daystone_server.application import create_app
from daystone_server.clock import get_now
from daystone_server.database import Database
from daystone_server.migrations import migrate_database
from daystone_server.settings import Settings
from tests.support.api_client import ApiClient
from tests.support.fake_provider import APPLE_PRIVATE_KEY, CLIENT_IDS, FakeProvider
from tests.support.mailbox import Mailbox

LOOPBACK_HOST = "127.0.0.1"
PROVIDER_URL = "https://provider.invalid"


@pytest.fixture(autouse=True)
def isolate_environment(monkeypatch: pytest.MonkeyPatch, tmp_path: Path) -> None:
    for name in [name for name in os.environ if name.startswith("DAYSTONE_")]:
        monkeypatch.delenv(name)
    monkeypatch.setenv("DAYSTONE_DATA_DIRECTORY", str(tmp_path))


@pytest.fixture(scope="session")
def empty_database_path(tmp_path_factory: pytest.TempPathFactory) -> Path:
    path = tmp_path_factory.mktemp("template") / "empty.sqlite3"
    migrate_database(path)
    return path


@pytest.fixture
def mailbox() -> Mailbox:
    return Mailbox()


@pytest.fixture
def smtp_port(mailbox: Mailbox) -> Iterator[int]:
    with socket.create_server((LOOPBACK_HOST, 0)) as probe:
        port: int = probe.getsockname()[1]
    controller = Controller(mailbox, LOOPBACK_HOST, port, server_hostname="localhost")
    controller.start()
    yield port
    controller.stop()


@pytest.fixture
def settings(empty_database_path: Path, smtp_port: int) -> Settings:
    settings = Settings(
        secret_key=SecretStr(secrets.token_hex(32)),
        mail_sender="Daystone <daystone@example.com>",
        smtp_host=LOOPBACK_HOST,
        smtp_port=smtp_port,
        smtp_security="none",
        apple_client_ids=[CLIENT_IDS["apple"]],
        apple_team_id="team-id",
        apple_key_id="key-id",
        apple_private_key=SecretStr(APPLE_PRIVATE_KEY),
        apple_key_set_url=f"{PROVIDER_URL}/keys",
        apple_token_url=f"{PROVIDER_URL}/token",
        apple_revoke_url=f"{PROVIDER_URL}/revoke",
        google_client_ids=[CLIENT_IDS["google"], "ios-client"],
        google_key_set_url=f"{PROVIDER_URL}/keys",
    )
    shutil.copy(empty_database_path, settings.database_path)
    return settings


@pytest.fixture
def database(settings: Settings) -> Iterator[Database]:
    with closing(Database(settings.database_path)) as database:
        yield database


@pytest.fixture
def provider() -> FakeProvider:
    return FakeProvider()


@pytest.fixture
def app(settings: Settings, provider: FakeProvider) -> FastAPI:
    return create_app(settings, provider)


@pytest.fixture
def client(app: FastAPI, mailbox: Mailbox) -> Iterator[ApiClient]:
    client = ApiClient(app, mailbox)
    with client:
        yield client


@pytest.fixture
def token(client: ApiClient) -> str:
    return client.sign_in()


@pytest.fixture
def clock() -> Iterator[time_machine.Traveller]:
    with time_machine.travel(get_now(), tick=False) as traveller:
        yield traveller
