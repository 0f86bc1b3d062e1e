from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from daystone_server.database import Base


class Identity(Base):
    __tablename__ = "identities"

    provider: Mapped[str] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # Apple only: the token to revoke after a deletion, and the client it was issued to.
    refresh_token: Mapped[str | None]
    client_id: Mapped[str | None]


class UsedNonce(Base):
    """Kept until its ID token expires, so that the token cannot be replayed."""

    __tablename__ = "used_nonces"

    digest: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]


class PendingRevocation(Base):
    """The outbox of Apple refresh tokens, written in the transaction that deletes their user."""

    __tablename__ = "pending_revocations"

    id: Mapped[int] = mapped_column(primary_key=True)
    client_id: Mapped[str]
    refresh_token: Mapped[str]
    attempt_count: Mapped[int]
    next_attempt_at: Mapped[datetime]
