import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.orm import Session

from daystone_server.clock import get_now
from daystone_server.errors import ApiError, ErrorCode
from daystone_server.rate_limits.models import RateLimitCounter

WINDOW = timedelta(hours=1)


@dataclass(frozen=True)
class RateLimit:
    """Allows `max_count` occurrences in the hour that starts with the first one."""

    key_digest: str
    max_count: int

    def increment_count(self, transaction: Session) -> None:
        """Count one occurrence, or raise RATE_LIMITED."""
        now = get_now()
        counter = transaction.get(RateLimitCounter, self.key_digest)
        if counter is None or counter.expires_at <= now:
            transaction.merge(
                RateLimitCounter(key_digest=self.key_digest, count=1, expires_at=now + WINDOW)
            )
        elif counter.count < self.max_count:
            counter.count += 1
        else:
            retry_after_seconds = math.ceil((counter.expires_at - now).total_seconds())
            raise ApiError(ErrorCode.RATE_LIMITED, {"Retry-After": str(retry_after_seconds)})

    def decrement_count(self, transaction: Session) -> None:
        counter = transaction.get(RateLimitCounter, self.key_digest)
        if counter is not None and counter.count > 0:
            counter.count -= 1
