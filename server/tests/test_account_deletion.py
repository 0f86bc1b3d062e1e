import logging

import pytest
from sqlalchemy.exc import IntegrityError

from daystone_server.accounts.models import User
from daystone_server.auth.models import SignInCode, UserSession
from daystone_server.backups.models import Backup
from daystone_server.database import Base, Database
from daystone_server.providers.models import Identity
from tests.support.api_client import (
    EMAIL,
    OTHER_EMAIL,
    ApiClient,
    count_rows,
    read_database_files,
)
from tests.support.fake_provider import create_credential

USER_MODELS: list[type[Base]] = [User, UserSession, SignInCode, Identity, Backup]


@pytest.fixture(autouse=True)
def fill_user_tables(client: ApiClient, token: str) -> None:
    client.put_backup(token, payload={"text": "private-progress" * 1000})
    client.sign_in_with_platform(create_credential(email=EMAIL, email_verified=True))
    client.request_code()


def test_deletion_removes_every_row_of_the_user(
    client: ApiClient, token: str, database: Database
) -> None:
    assert client.delete_account(token).status_code == 204
    assert [count_rows(database, model) for model in USER_MODELS] == [0, 0, 0, 0, 0]


def test_deletion_keeps_other_users(client: ApiClient, token: str) -> None:
    other_token = client.sign_in(OTHER_EMAIL)
    client.put_backup(other_token)

    client.delete_account(token)

    assert client.get_backup(other_token).status_code == 200


@pytest.mark.parametrize("content", [EMAIL.encode(), b"private-progress", b"subject-1"])
def test_deleted_content_is_in_no_database_file(
    client: ApiClient, token: str, database: Database, content: bytes
) -> None:
    assert content in read_database_files(database)

    client.delete_account(token)

    assert content not in read_database_files(database)


def test_failed_deletion_removes_nothing(client: ApiClient, token: str, database: Database) -> None:
    with database.write() as transaction:
        transaction.connection().exec_driver_sql(
            "CREATE TRIGGER fail AFTER DELETE ON users BEGIN SELECT RAISE(FAIL, 'failed'); END"
        )

    with pytest.raises(IntegrityError):
        client.delete_account(token)

    assert [count_rows(database, model) for model in USER_MODELS] == [1, 2, 1, 1, 1]


def test_logs_hold_no_address_code_or_token(
    client: ApiClient, caplog: pytest.LogCaptureFixture
) -> None:
    caplog.set_level(logging.DEBUG, logger="daystone_server")
    code = client.receive_code()
    token = client.verify_code(code).json()["token"]
    client.put_backup(token)
    client.delete_account(token)

    assert [value for value in (EMAIL, code, token) if value in caplog.text] == []


def test_database_errors_hold_no_address(database: Database) -> None:
    with pytest.raises(IntegrityError) as raised, database.write() as transaction:
        transaction.add(User(email=EMAIL))

    assert EMAIL not in str(raised.value)
