import secrets
from contextlib import closing
from pathlib import Path

import pytest

from daystone_server.backups.models import Backup
from daystone_server.cli import load_settings, main
from daystone_server.database import Database
from tests.support.api_client import ApiClient, count_rows

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


@pytest.fixture
def required_environment(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setenv("DAYSTONE_SECRET_KEY", secrets.token_hex(32))
    monkeypatch.setenv("DAYSTONE_MAIL_SENDER", "daystone@example.com")
    monkeypatch.setenv("DAYSTONE_SMTP_HOST", "127.0.0.1")


def test_schedule_is_empty_until_a_date_is_set(client: ApiClient) -> None:
    assert client.get("/config/acts").json() == []


@pytest.mark.parametrize("opens_at", ["2030-01-15", "2030-01-15T00:00Z", "2030-01-15T02:00+02:00"])
def test_act_date_is_served_in_utc(client: ApiClient, opens_at: str) -> None:
    main(["set-act", "3", opens_at])

    assert client.get("/config/acts").json() == [{"act": 3, "opensAt": "2030-01-15T00:00:00Z"}]


@pytest.mark.usefixtures("settings")
def test_later_date_replaces_the_earlier_one(capsys: pytest.CaptureFixture[str]) -> None:
    main(["set-act", "4", "2030-01-15"])
    main(["set-act", "4", "2031-02-16"])

    main(["list-acts"])

    assert capsys.readouterr().out == "Act 4 opens at 2031-02-16T00:00:00+00:00\n"


def test_clear_act_removes_only_that_date(client: ApiClient) -> None:
    main(["set-act", "3", "2030-01-15"])
    main(["set-act", "4", "2031-02-16"])

    main(["clear-act", "3"])

    assert [opening["act"] for opening in client.get("/config/acts").json()] == [4]


@pytest.mark.parametrize("arguments", [["2", "2030-01-15"], ["3", "tomorrow"]])
def test_set_act_rejects_invalid_arguments(arguments: list[str]) -> None:
    with pytest.raises(SystemExit, match="2"):
        main(["set-act", *arguments])


def test_snapshot_includes_writes_of_the_running_server(
    client: ApiClient, token: str, tmp_path: Path
) -> None:
    client.put_backup(token)

    main(["snapshot", str(tmp_path / "copy.sqlite3")])

    with closing(Database(tmp_path / "copy.sqlite3")) as copy:
        assert count_rows(copy, Backup) == 1


def test_snapshot_does_not_overwrite_a_file(database: Database) -> None:
    with pytest.raises(SystemExit, match="already exists"):
        main(["snapshot", str(database.path)])


def test_committed_openapi_document_is_current(tmp_path: Path) -> None:
    main(["openapi", str(tmp_path / "openapi.json")])

    assert (tmp_path / "openapi.json").read_text() == OPENAPI_PATH.read_text()


def test_openapi_check_fails_on_a_stale_document(tmp_path: Path) -> None:
    (tmp_path / "openapi.json").write_text("{}")

    with pytest.raises(SystemExit, match="stale"):
        main(["openapi", str(tmp_path / "openapi.json"), "--check"])


@pytest.mark.usefixtures("required_environment")
def test_server_refuses_an_unmigrated_database() -> None:
    with pytest.raises(SystemExit, match="daystone-server migrate"):
        main(["serve"])


def test_server_refuses_to_start_without_a_secret_key() -> None:
    with pytest.raises(SystemExit, match="DAYSTONE_SECRET_KEY"):
        main(["serve"])


@pytest.mark.usefixtures("required_environment")
@pytest.mark.parametrize(
    "secret_key", ["", "0123456789abcdef", "ab" * 32, "please-change-this-before-going-live"]
)
def test_weak_secret_key_is_rejected(monkeypatch: pytest.MonkeyPatch, secret_key: str) -> None:
    monkeypatch.setenv("DAYSTONE_SECRET_KEY", secret_key)

    with pytest.raises(SystemExit, match="at least 32 random characters"):
        load_settings()
