from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from daystone_server.database import Base


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_digest: Mapped[str] = mapped_column(primary_key=True)
    count: Mapped[int]
    expires_at: Mapped[datetime]
