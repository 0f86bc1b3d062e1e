import pytest

from daystone_server.auth.sessions import decode_session_token
from daystone_server.backups.schemas import CloudBackup
from daystone_server.backups.service import Precondition, store_backup
from daystone_server.backups.uploads import SerializedUpload
from daystone_server.database import Database
from daystone_server.errors import ApiError, ErrorCode
from daystone_server.settings import Settings
from tests.support.api_client import OTHER_EMAIL, PAYLOAD, ApiClient, get_error, send_concurrently

REVISION_MISMATCH = (412, "revisionMismatch")


def test_account_without_a_backup_gets_404(client: ApiClient, token: str) -> None:
    assert get_error(client.get_backup(token)) == (404, "backupNotFound")


def test_backup_is_returned_as_stored(client: ApiClient, token: str) -> None:
    payload = {"text": 'Ден "1" \u0000 🌞', "values": [1.5, None, True, 2**53], "empty": {}}
    receipt = client.put_backup(token, payload=payload, schema_version=3).json()

    assert client.get_backup(token).json() == {**receipt, "payload": payload, "schemaVersion": 3}


def test_response_matches_the_documented_model(client: ApiClient, token: str) -> None:
    client.put_backup(token)

    assert CloudBackup.model_validate_json(client.get_backup(token).content).payload == PAYLOAD


def test_etag_is_the_revision(client: ApiClient, token: str) -> None:
    response = client.put_backup(token)

    expected_etag = f'"{response.json()["revision"]}"'
    assert response.headers["ETag"] == client.get_backup(token).headers["ETag"] == expected_etag


def test_current_revision_allows_a_replacement(client: ApiClient, token: str) -> None:
    etag = client.put_backup(token).headers["ETag"]

    client.put_backup(token, {"If-Match": etag}, payload={"isNew": True})

    assert client.get_backup(token).json()["payload"] == {"isNew": True}


@pytest.mark.parametrize("precondition", [{"If-Match": '"stale"'}, {"If-None-Match": "*"}])
def test_failed_precondition_keeps_the_backup(
    client: ApiClient, token: str, precondition: dict[str, str]
) -> None:
    client.put_backup(token)

    assert get_error(client.put_backup(token, precondition, payload={})) == REVISION_MISMATCH
    assert client.get_backup(token).json()["payload"] == PAYLOAD


def test_if_match_fails_without_a_backup(client: ApiClient, token: str) -> None:
    assert get_error(client.put_backup(token, {"If-Match": "*"})) == REVISION_MISMATCH


def test_one_of_concurrent_replacements_succeeds(client: ApiClient, token: str) -> None:
    precondition = {"If-Match": client.put_backup(token).headers["ETag"]}

    responses = send_concurrently(lambda: client.put_backup(token, precondition), 16)

    assert sorted(response.status_code for response in responses) == [200] + [412] * 15


def test_revision_is_not_reused_after_a_deletion(client: ApiClient, token: str) -> None:
    etag = client.put_backup(token).headers["ETag"]
    client.delete_account(token)

    assert client.put_backup(client.sign_in()).headers["ETag"] != etag


def test_lower_schema_version_is_a_409(client: ApiClient, token: str) -> None:
    etag = client.put_backup(token, schema_version=2).headers["ETag"]

    response = client.put_backup(token, {"If-Match": etag}, schema_version=1)

    assert get_error(response) == (409, "newerSchema")


def test_user_cannot_read_the_backup_of_another(client: ApiClient, token: str) -> None:
    client.put_backup(token)

    assert client.get_backup(client.sign_in(OTHER_EMAIL)).status_code == 404


def test_user_cannot_replace_the_backup_of_another(client: ApiClient, token: str) -> None:
    other_token = client.sign_in(OTHER_EMAIL)
    client.put_backup(other_token, payload={})
    etag = client.put_backup(token).headers["ETag"]

    assert get_error(client.put_backup(other_token, {"If-Match": etag})) == REVISION_MISMATCH


def test_replacement_leaves_other_users_unchanged(client: ApiClient, token: str) -> None:
    client.put_backup(token)
    other_token = client.sign_in(OTHER_EMAIL)
    client.put_backup(other_token, payload={})
    client.put_backup(other_token, payload={})

    assert client.get_backup(token).json()["payload"] == PAYLOAD


def test_upload_authenticated_before_a_deletion_is_rejected(
    client: ApiClient, token: str, settings: Settings, database: Database
) -> None:
    session = decode_session_token(settings, token)
    client.delete_account(token)

    with pytest.raises(ApiError) as raised:
        store_backup(database, session, SerializedUpload(b"{}", 1), Precondition(None, "*"))

    assert raised.value.code is ErrorCode.SESSION_EXPIRED
