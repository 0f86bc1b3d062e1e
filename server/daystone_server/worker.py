"""The Celery application.

Its tasks are periodic and take no arguments. Routes leave work in the database and never contact
the broker, so they do not depend on the worker.
"""

from contextlib import closing
from datetime import timedelta

import httpx2
from celery import Celery
from sqlalchemy import delete, text

from daystone_server.auth.models import SignInCode, UserSession
from daystone_server.clock import get_now
from daystone_server.database import Database
from daystone_server.providers.apple import AppleClient
from daystone_server.providers.key_sets import PROVIDER_TIMEOUT_SECONDS
from daystone_server.providers.models import UsedNonce
from daystone_server.providers.revocations import process_due_revocations
from daystone_server.rate_limits.models import RateLimitCounter
from daystone_server.settings import Settings

TASK_INTERVALS = {
    "purge_expired_rows": timedelta(minutes=10),
    "purge_broker_messages": timedelta(minutes=10),
    "revoke_apple_tokens": timedelta(minutes=1),
}
# python-jose compares `exp` in whole seconds, so a token outlives its expiry by up to a second.
# Rows are kept past that, or a purged nonce would allow a replay.
PURGE_DELAY = timedelta(minutes=1)


def create_worker(settings: Settings, http_transport: httpx2.BaseTransport | None = None) -> Celery:
    settings.data_directory.mkdir(parents=True, exist_ok=True)
    worker = Celery("daystone", broker=get_broker_url(settings), set_as_current=False)
    worker.conf.update(
        task_ignore_result=True,
        beat_schedule_filename=str(settings.data_directory / "beat-schedule"),
        beat_schedule={
            name: {"task": name, "schedule": interval} for name, interval in TASK_INTERVALS.items()
        },
    )

    @worker.task(name="purge_expired_rows", shared=False)
    def purge_expired_rows() -> None:
        with closing(Database(settings.database_path)) as database:
            delete_expired_rows(database)

    @worker.task(name="purge_broker_messages", shared=False)
    def purge_broker_messages() -> None:
        if settings.broker_url is None:
            with closing(Database(settings.broker_path)) as broker_database:
                delete_consumed_messages(broker_database)

    @worker.task(name="revoke_apple_tokens", shared=False)
    def revoke_apple_tokens() -> None:
        with (
            closing(Database(settings.database_path)) as database,
            httpx2.Client(transport=http_transport, timeout=PROVIDER_TIMEOUT_SECONDS) as client,
        ):
            process_due_revocations(database, AppleClient(settings, client))

    return worker


def get_broker_url(settings: Settings) -> str:
    if settings.broker_url is not None:
        return settings.broker_url.get_secret_value()
    return f"sqla+sqlite:///{settings.broker_path.resolve()}"


def delete_expired_rows(database: Database) -> None:
    cutoff = get_now() - PURGE_DELAY
    with database.write() as transaction:
        for model in (SignInCode, UserSession, UsedNonce, RateLimitCounter):
            transaction.execute(delete(model).where(model.expires_at < cutoff))
    database.truncate_wal()


def delete_consumed_messages(broker_database: Database) -> None:
    """kombu's SQLAlchemy transport marks a consumed message invisible and never deletes it."""
    with broker_database.write() as transaction:
        transaction.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
