"""The SQLite engine and its transactions."""

import logging
import sqlite3
import threading
from collections.abc import Iterator
from contextlib import closing, contextmanager
from datetime import UTC, datetime
from pathlib import Path

from sqlalchemy import URL, DateTime, Dialect, MetaData, TypeDecorator, create_engine, event
from sqlalchemy.orm import DeclarativeBase, Session

logger = logging.getLogger(__name__)

CONNECTION_PRAGMAS = (
    "busy_timeout = 5000",
    # Halves the time to write a large backup. It applies only to a new database file.
    "page_size = 16384",
    "journal_mode = WAL",
    "synchronous = NORMAL",
    "foreign_keys = ON",
    "secure_delete = ON",
)
POOL_SIZE = 8


class UtcDateTime(TypeDecorator[datetime]):
    """A timezone-aware datetime. SQLite stores no offset, so values are stored in UTC."""

    impl = DateTime
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value.astimezone(UTC).replace(tzinfo=None) if value else None

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value.replace(tzinfo=UTC) if value else None


class Base(DeclarativeBase):
    type_annotation_map = {datetime: UtcDateTime}
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(column_0_label)s",
            "uq": "uq_%(table_name)s_%(column_0_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )


def configure_connection(connection: sqlite3.Connection, _record: object) -> None:
    # Stops the driver from issuing its own deferred BEGIN.
    connection.isolation_level = None
    for pragma in CONNECTION_PRAGMAS:
        connection.execute(f"PRAGMA {pragma}")


class Database:
    def __init__(self, path: Path) -> None:
        path.parent.mkdir(parents=True, exist_ok=True)
        self.path = path
        self.engine = create_engine(
            URL.create("sqlite", database=str(path)),
            pool_size=POOL_SIZE,
            max_overflow=0,
            # Keeps addresses and tokens out of exception messages, and so out of the logs.
            hide_parameters=True,
        )
        event.listen(self.engine, "connect", configure_connection)
        # SQLite's busy handler polls with growing sleeps, which starves some writers. Writers in
        # this process queue on a lock instead.
        self._write_lock = threading.Lock()

    @contextmanager
    def read(self) -> Iterator[Session]:
        with Session(self.engine) as transaction:
            yield transaction

    @contextmanager
    def write(self) -> Iterator[Session]:
        """Commit on exit, or roll back on an exception.

        The transaction takes SQLite's write lock first: a deferred transaction that reads and
        then writes fails with "database is locked" regardless of busy_timeout.
        """
        with self._write_lock, Session(self.engine, expire_on_commit=False) as transaction:
            transaction.connection().exec_driver_sql("BEGIN IMMEDIATE")
            yield transaction
            transaction.commit()

    def truncate_wal(self) -> None:
        """Empty the write-ahead log, which still holds the content of deleted rows."""
        with self._write_lock, self.engine.connect() as connection:
            is_blocked = connection.exec_driver_sql("PRAGMA wal_checkpoint(TRUNCATE)").scalar()
        if is_blocked:
            logger.warning("A reader blocked the WAL checkpoint; the purge task will repeat it.")

    def copy_to(self, output_path: Path) -> None:
        """Write a consistent snapshot, also while the server is running."""
        with (
            closing(sqlite3.connect(self.path)) as source,
            closing(sqlite3.connect(output_path)) as target,
        ):
            source.backup(target)

    def close(self) -> None:
        self.engine.dispose()
