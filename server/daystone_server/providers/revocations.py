"""Revocation of Apple refresh tokens after an account deletion."""

import logging
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from daystone_server.clock import get_now
from daystone_server.database import Database
from daystone_server.providers.apple import AppleClient, AppleRequestError
from daystone_server.providers.models import Identity, PendingRevocation

FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_RETRY_DELAY = timedelta(days=1)
MAX_ATTEMPTS = 30

logger = logging.getLogger(__name__)


def enqueue_revocations(transaction: Session, user_id: str) -> None:
    identities = transaction.scalars(
        select(Identity).where(Identity.user_id == user_id, Identity.refresh_token.is_not(None))
    ).all()
    transaction.add_all(
        PendingRevocation(
            client_id=identity.client_id,
            refresh_token=identity.refresh_token,
            attempt_count=0,
            next_attempt_at=get_now(),
        )
        for identity in identities
    )


def process_due_revocations(database: Database, apple_client: AppleClient) -> None:
    for revocation in _start_due_attempts(database):
        try:
            apple_client.revoke_refresh_token(revocation.client_id, revocation.refresh_token)
        except AppleRequestError as error:
            if revocation.attempt_count < MAX_ATTEMPTS:
                logger.warning("Revocation %d will be retried: %s.", revocation.id, error)
                continue
            logger.error("Revocation %d failed on its last attempt: %s.", revocation.id, error)
        with database.write() as transaction:
            transaction.execute(
                delete(PendingRevocation).where(PendingRevocation.id == revocation.id)
            )


def _start_due_attempts(database: Database) -> list[PendingRevocation]:
    """Return the due revocations, each already rescheduled with exponential backoff."""
    now = get_now()
    with database.write() as transaction:
        query = select(PendingRevocation).where(PendingRevocation.next_attempt_at <= now)
        revocations = list(transaction.scalars(query))
        for revocation in revocations:
            retry_delay = FIRST_RETRY_DELAY * 2**revocation.attempt_count
            revocation.next_attempt_at = now + min(retry_delay, MAX_RETRY_DELAY)
            revocation.attempt_count += 1
        return revocations
