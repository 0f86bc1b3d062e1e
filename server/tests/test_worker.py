from collections.abc import Iterator
from contextlib import closing
from datetime import timedelta

import pytest
from celery import Celery
from jose import jwk, jwt
from pydantic import SecretStr
from time_machine import Traveller

from daystone_server.auth.models import SignInCode, UserSession
from daystone_server.database import Base, Database
from daystone_server.providers.models import PendingRevocation, UsedNonce
from daystone_server.providers.revocations import MAX_ATTEMPTS
from daystone_server.rate_limits.models import RateLimitCounter
from daystone_server.settings import Settings
from daystone_server.worker import create_worker, get_broker_url
from tests.support.api_client import ApiClient, count_rows
from tests.support.fake_provider import (
    APPLE_PRIVATE_KEY,
    CLIENT_IDS,
    REFRESH_TOKEN,
    FakeProvider,
    create_credential,
)

EXPIRING_MODELS: list[type[Base]] = [SignInCode, UserSession, UsedNonce, RateLimitCounter]


@pytest.fixture
def worker(settings: Settings, provider: FakeProvider) -> Iterator[Celery]:
    with create_worker(settings, provider) as worker:
        yield worker


@pytest.fixture
def deleted_apple_account(client: ApiClient) -> None:
    credential = create_credential() | {"authorizationCode": "authorization-code"}
    client.delete_account(client.sign_in_with_platform(credential).json()["token"])


def run_task(worker: Celery, name: str) -> None:
    worker.tasks[name].apply(throw=True)


def test_every_scheduled_task_is_registered(worker: Celery) -> None:
    scheduled_names = {entry["task"] for entry in worker.conf.beat_schedule.values()}

    assert scheduled_names == {name for name in worker.tasks if not name.startswith("celery.")}


def test_broker_url_replaces_the_sqlite_broker(settings: Settings) -> None:
    settings.broker_url = SecretStr("redis://broker.invalid/0")

    assert get_broker_url(settings) == "redis://broker.invalid/0"


@pytest.mark.parametrize(("age_days", "has_rows"), [(0, True), (366, False)])
def test_purge_deletes_only_expired_rows(
    client: ApiClient,
    worker: Celery,
    database: Database,
    clock: Traveller,
    age_days: int,
    has_rows: bool,
) -> None:
    client.sign_in_with_platform(create_credential())
    client.request_code()
    clock.shift(timedelta(days=age_days))

    run_task(worker, "purge_expired_rows")

    assert {count_rows(database, model) > 0 for model in EXPIRING_MODELS} == {has_rows}


def test_purge_deletes_only_consumed_broker_messages(worker: Celery, settings: Settings) -> None:
    with worker.connection() as connection, connection.SimpleQueue("test") as queue:
        queue.put("consumed")
        queue.put("pending")
        queue.get_nowait().ack()

    run_task(worker, "purge_broker_messages")

    with closing(Database(settings.broker_path)) as broker, broker.engine.connect() as reader:
        assert reader.exec_driver_sql("SELECT visible FROM kombu_message").scalars().all() == [1]


@pytest.mark.usefixtures("deleted_apple_account")
class TestAppleRevocation:
    def test_deletion_waits_for_neither_apple_nor_the_broker(
        self, provider: FakeProvider, settings: Settings
    ) -> None:
        assert provider.get_forms("/revoke") == []
        assert not settings.broker_path.exists()

    def test_authorization_code_is_exchanged_at_sign_in(self, provider: FakeProvider) -> None:
        assert [form["code"] for form in provider.get_forms("/token")] == ["authorization-code"]

    def test_refresh_token_is_revoked_once(
        self, worker: Celery, provider: FakeProvider, clock: Traveller
    ) -> None:
        run_task(worker, "revoke_apple_tokens")
        clock.shift(timedelta(days=1))
        run_task(worker, "revoke_apple_tokens")

        assert [form["token"] for form in provider.get_forms("/revoke")] == [REFRESH_TOKEN]

    def test_client_secret_is_signed_with_the_team_key(self, provider: FakeProvider) -> None:
        claims = jwt.decode(
            provider.get_forms("/token")[0]["client_secret"],
            jwk.construct(APPLE_PRIVATE_KEY, "ES256").public_key(),
            ["ES256"],
            audience="https://appleid.apple.com",
        )

        assert (claims["iss"], claims["sub"]) == ("team-id", CLIENT_IDS["apple"])

    @pytest.mark.parametrize(("delay_seconds", "expected_count"), [(59, 1), (60, 2)])
    def test_failed_revocation_is_retried_after_a_delay(
        self,
        worker: Celery,
        provider: FakeProvider,
        clock: Traveller,
        delay_seconds: int,
        expected_count: int,
    ) -> None:
        provider.failing_paths.add("/revoke")
        run_task(worker, "revoke_apple_tokens")
        clock.shift(delay_seconds)

        run_task(worker, "revoke_apple_tokens")

        assert len(provider.get_forms("/revoke")) == expected_count

    def test_revocation_is_dropped_after_the_last_attempt(
        self, worker: Celery, provider: FakeProvider, database: Database, clock: Traveller
    ) -> None:
        provider.failing_paths.add("/revoke")

        for _ in range(MAX_ATTEMPTS):
            run_task(worker, "revoke_apple_tokens")
            clock.shift(timedelta(days=1))

        assert count_rows(database, PendingRevocation) == 0
