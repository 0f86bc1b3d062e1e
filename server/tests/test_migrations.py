import sqlite3
from collections.abc import Iterator
from contextlib import closing
from pathlib import Path

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext
from sqlalchemy import inspect

from daystone_server.application import create_app
from daystone_server.database import Base, Database
from daystone_server.migrations import create_alembic_config, migrate_database
from daystone_server.providers.models import PendingRevocation
from daystone_server.settings import Settings
from tests.support.api_client import EMAIL, PAYLOAD, ApiClient, count_rows
from tests.support.fake_provider import FakeProvider, create_credential
from tests.support.mailbox import Mailbox

# One dump for each released schema. Never edit one: every later release must open it.
RELEASED_DATABASE_DUMPS = sorted((Path(__file__).parent / "fixtures").glob("schema_*.sql"))


@pytest.fixture(params=RELEASED_DATABASE_DUMPS, ids=lambda path: path.stem)
def upgraded_client(
    request: pytest.FixtureRequest, settings: Settings, provider: FakeProvider, mailbox: Mailbox
) -> Iterator[ApiClient]:
    settings.database_path.unlink()
    with closing(sqlite3.connect(settings.database_path)) as connection:
        connection.executescript(request.param.read_text(encoding="utf-8"))
    migrate_database(settings.database_path)
    client = ApiClient(create_app(settings, provider), mailbox)
    with client:
        yield client


def test_migrations_create_the_schema_of_the_models(database: Database) -> None:
    with database.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_downgrade_removes_the_schema(database: Database) -> None:
    command.downgrade(create_alembic_config(database.path), "base")

    assert inspect(database.engine).get_table_names() == ["alembic_version"]


def test_released_database_keeps_its_backup(upgraded_client: ApiClient) -> None:
    assert upgraded_client.get_backup(upgraded_client.sign_in()).json()["payload"] == PAYLOAD


def test_released_database_keeps_its_identity(upgraded_client: ApiClient) -> None:
    response = upgraded_client.sign_in_with_platform(create_credential())

    assert response.json()["account"]["email"] == EMAIL


def test_released_database_keeps_its_act_schedule(upgraded_client: ApiClient) -> None:
    expected_schedule = [{"act": 3, "opensAt": "2030-01-15T00:00:00Z"}]

    assert upgraded_client.get("/config/acts").json() == expected_schedule


@pytest.mark.usefixtures("upgraded_client")
def test_released_database_keeps_its_pending_revocation(database: Database) -> None:
    assert count_rows(database, PendingRevocation) == 1
