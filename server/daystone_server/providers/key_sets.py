"""The providers' public signing keys."""

import logging
import threading
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from typing import Any

import httpx2
from pydantic import BaseModel, ValidationError

from daystone_server.clock import get_now
from daystone_server.errors import ApiError, ErrorCode

# A sign-in makes at most two provider requests within the app's 10 s timeout.
PROVIDER_TIMEOUT_SECONDS = 4
KEY_SET_LIFETIME = timedelta(hours=1)
MIN_FETCH_INTERVAL = timedelta(seconds=10)
MIN_DATETIME = datetime.min.replace(tzinfo=UTC)

JsonWebKey = dict[str, Any]

logger = logging.getLogger(__name__)


class KeySet(BaseModel):
    keys: list[JsonWebKey]


@dataclass
class CachedKeySet:
    keys: list[JsonWebKey] = field(default_factory=list)
    expires_at: datetime = MIN_DATETIME
    next_fetch_at: datetime = MIN_DATETIME
    lock: threading.Lock = field(default_factory=threading.Lock)

    def find_key(self, key_id: str) -> JsonWebKey | None:
        return next((key for key in self.keys if key.get("kid") == key_id), None)


class KeySetCache:
    def __init__(self, http_client: httpx2.Client) -> None:
        self._http_client = http_client
        self._key_sets_by_url: dict[str, CachedKeySet] = {}

    def find_key(self, url: str, key_id: str) -> JsonWebKey | None:
        """Return the key `key_id`. An unknown id refreshes the set, since providers rotate keys."""
        cached = self._key_sets_by_url.setdefault(url, CachedKeySet())
        with cached.lock:
            now = get_now()
            is_stale = cached.expires_at <= now or cached.find_key(key_id) is None
            if is_stale and cached.next_fetch_at <= now:
                cached.next_fetch_at = now + MIN_FETCH_INTERVAL
                cached.keys = self._fetch_keys(url)
                cached.expires_at = now + KEY_SET_LIFETIME
            if cached.expires_at <= now:
                raise ApiError(ErrorCode.PROVIDER_UNAVAILABLE)
            return cached.find_key(key_id)

    def _fetch_keys(self, url: str) -> list[JsonWebKey]:
        try:
            response = self._http_client.get(url).raise_for_status()
            return KeySet.model_validate_json(response.content).keys
        except (httpx2.HTTPError, ValidationError) as error:
            logger.warning("Fetching the key set %s failed with %s.", url, type(error).__name__)
            raise ApiError(ErrorCode.PROVIDER_UNAVAILABLE) from None
