from dataclasses import dataclass
from uuid import uuid4

from sqlalchemy import bindparam, insert, select, update
from sqlalchemy.orm import Session

from daystone_server.auth.sessions import SessionClaims, require_stored_session
from daystone_server.backups.models import Backup
from daystone_server.backups.schemas import BackupReceipt
from daystone_server.backups.uploads import SerializedUpload, require_bounded_nesting
from daystone_server.clock import get_now
from daystone_server.database import Database
from daystone_server.errors import ApiError, ErrorCode

# Built once, because building these statements costs more than running them.
IS_OWN_BACKUP = Backup.user_id == bindparam("owner_id")
SELECT_BACKUP = select(Backup).where(IS_OWN_BACKUP)
SELECT_VERSIONS = select(Backup.revision, Backup.schema_version).where(IS_OWN_BACKUP)
INSERT_BACKUP = insert(Backup).values(user_id=bindparam("owner_id"))
UPDATE_BACKUP = update(Backup).where(IS_OWN_BACKUP)


@dataclass(frozen=True)
class Precondition:
    """The values of a request's If-Match and If-None-Match headers."""

    if_match: str | None
    if_none_match: str | None

    def is_satisfied(self, revision: str | None) -> bool:
        if self.if_match is not None and not _matches_revision(self.if_match, revision):
            return False
        return self.if_none_match is None or not _matches_revision(self.if_none_match, revision)


def format_etag(revision: str) -> str:
    return f'"{revision}"'


def load_backup(database: Database, session: SessionClaims) -> Backup:
    with database.read() as transaction:
        require_stored_session(transaction, session)
        backup = transaction.scalar(SELECT_BACKUP, {"owner_id": session.user_id})
    if backup is None:
        raise ApiError(ErrorCode.BACKUP_NOT_FOUND)
    return backup


def load_revision(database: Database, session: SessionClaims) -> str | None:
    """Return the stored revision, or raise SESSION_EXPIRED if `session` is revoked."""
    with database.read() as transaction:
        require_stored_session(transaction, session)
        return transaction.scalar(select(Backup.revision).where(Backup.user_id == session.user_id))


def store_backup(
    database: Database, session: SessionClaims, upload: SerializedUpload, precondition: Precondition
) -> BackupReceipt:
    # A refused upload neither pays for the scan of its payload nor waits for the write lock.
    with database.read() as transaction:
        _require_replaceable_revision(transaction, session, upload, precondition)
    require_bounded_nesting(upload)

    # A random revision is never reused, even after the account is deleted and created again.
    receipt = BackupReceipt(revision=uuid4().hex, updated_at=get_now())
    parameters = {
        "owner_id": session.user_id,
        "revision": receipt.revision,
        "updated_at": receipt.updated_at,
        "schema_version": upload.schema_version,
        "payload_json": upload.payload_json,
    }
    with database.write() as transaction:
        revision = _require_replaceable_revision(transaction, session, upload, precondition)
        statement = INSERT_BACKUP if revision is None else UPDATE_BACKUP
        transaction.connection().execute(statement, parameters)
    return receipt


def _require_replaceable_revision(
    transaction: Session,
    session: SessionClaims,
    upload: SerializedUpload,
    precondition: Precondition,
) -> str | None:
    """Return the stored revision, or raise ApiError if `upload` must not replace it."""
    require_stored_session(transaction, session)
    connection = transaction.connection()
    stored = connection.execute(SELECT_VERSIONS, {"owner_id": session.user_id}).one_or_none()
    if stored is not None and upload.schema_version < stored.schema_version:
        raise ApiError(ErrorCode.NEWER_SCHEMA)
    revision: str | None = stored.revision if stored else None
    if not precondition.is_satisfied(revision):
        raise ApiError(ErrorCode.REVISION_MISMATCH)
    return revision


def _matches_revision(header_value: str, revision: str | None) -> bool:
    if revision is None:
        return False
    etags = [etag.strip() for etag in header_value.split(",")]
    return "*" in etags or format_etag(revision) in etags
