from datetime import datetime
from uuid import uuid4

from sqlalchemy.orm import Mapped, mapped_column

from daystone_server.clock import get_now
from daystone_server.database import Base


class User(Base):
    """Every table that references a user does so with ON DELETE CASCADE."""

    __tablename__ = "users"

    id: Mapped[str] = mapped_column(primary_key=True, default=lambda: uuid4().hex)
    email: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
