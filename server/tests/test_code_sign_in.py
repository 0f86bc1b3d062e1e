from datetime import timedelta

import pytest
from time_machine import Traveller

from daystone_server.database import Database
from tests.support.api_client import (
    EMAIL,
    OTHER_EMAIL,
    ApiClient,
    get_error,
    get_wrong_code,
    read_database_files,
    send_concurrently,
)


def fail_verification(client: ApiClient, attempt_count: int) -> str:
    """Request a code, submit wrong ones, and return the correct one."""
    code = client.receive_code()
    for _ in range(attempt_count):
        client.verify_code(get_wrong_code(code))
    return code


def test_correct_code_returns_the_account(client: ApiClient) -> None:
    assert client.verify_code(client.receive_code()).json()["account"]["email"] == EMAIL


def test_address_is_compared_without_case_or_surrounding_spaces(client: ApiClient) -> None:
    first = client.verify_code(client.receive_code("  Player@Example.com "), "PLAYER@example.com")
    second = client.verify_code(client.receive_code())

    assert first.json()["account"] == second.json()["account"]


def test_pasted_code_may_contain_spaces(client: ApiClient) -> None:
    code = client.receive_code()

    assert client.verify_code(f" {code[:3]}\u00a0{code[3:]}\n").status_code == 200


def test_response_is_the_same_for_known_and_unknown_addresses(client: ApiClient) -> None:
    client.sign_in()

    known, unknown = client.request_code(EMAIL), client.request_code(OTHER_EMAIL)

    assert (known.status_code, known.headers) == (unknown.status_code, unknown.headers)


def test_wrong_code_is_rejected(client: ApiClient) -> None:
    response = client.verify_code(get_wrong_code(client.receive_code()))

    assert get_error(response) == (400, "wrongCode")


def test_code_of_another_address_is_rejected(client: ApiClient) -> None:
    response = client.verify_code(client.receive_code(OTHER_EMAIL), EMAIL)

    assert get_error(response) == (400, "codeExpired")


def test_reused_code_is_rejected(client: ApiClient) -> None:
    code = client.receive_code()
    client.verify_code(code)

    assert get_error(client.verify_code(code)) == (400, "codeExpired")


def test_new_code_replaces_the_previous_one(
    client: ApiClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    random_values = iter([1, 2])
    monkeypatch.setattr("secrets.randbelow", lambda _limit: next(random_values))
    previous_code = client.receive_code()
    client.receive_code()

    assert get_error(client.verify_code(previous_code)) == (400, "wrongCode")


def test_code_works_once_under_concurrent_requests(client: ApiClient) -> None:
    code = client.receive_code()

    responses = send_concurrently(lambda: client.verify_code(code), 5)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400, 400]


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 400)])
def test_code_lasts_ten_minutes(
    client: ApiClient, clock: Traveller, age_seconds: int, expected_status: int
) -> None:
    code = client.receive_code()
    clock.shift(age_seconds)

    assert client.verify_code(code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(
    client: ApiClient, failure_count: int, expected_status: int
) -> None:
    code = fail_verification(client, failure_count)

    assert client.verify_code(code).status_code == expected_status


def test_concurrent_guesses_get_five_attempts_in_total(client: ApiClient) -> None:
    wrong_code = get_wrong_code(client.receive_code())

    responses = send_concurrently(lambda: client.verify_code(wrong_code), 20)

    assert [response.json()["code"] for response in responses].count("wrongCode") == 5


def test_new_code_does_not_reset_the_failure_count(client: ApiClient) -> None:
    fail_verification(client, 5)
    fail_verification(client, 5)

    assert get_error(client.verify_code(client.receive_code())) == (429, "rateLimited")


def test_failure_count_expires_after_an_hour(client: ApiClient, clock: Traveller) -> None:
    fail_verification(client, 5)
    fail_verification(client, 5)
    clock.shift(timedelta(hours=1))

    assert client.verify_code(client.receive_code()).status_code == 200


def test_unverified_address_is_not_stored(client: ApiClient, database: Database) -> None:
    client.receive_code()

    assert EMAIL.encode() not in read_database_files(database)


def test_code_is_not_stored_in_plain_text(client: ApiClient, database: Database) -> None:
    code = client.receive_code()

    with database.engine.connect() as connection:
        code_hash = connection.exec_driver_sql("SELECT code_hash FROM sign_in_codes").scalar_one()

    assert code_hash.startswith("$pbkdf2-sha256$")
    assert code not in code_hash
