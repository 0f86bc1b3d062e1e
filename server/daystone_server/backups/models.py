from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from daystone_server.database import Base


class Backup(Base):
    __tablename__ = "backups"

    user_id: Mapped[str] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    revision: Mapped[str]
    schema_version: Mapped[int]
    updated_at: Mapped[datetime]
    # The last column, so that SQLite reads the others without following its overflow pages.
    payload_json: Mapped[bytes]
