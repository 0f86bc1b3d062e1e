import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field

from daystone_server.backups.schemas import BackupEvent, SessionExpiredEvent


@dataclass(eq=False)
class Subscription:
    session_id: str
    queue: asyncio.Queue[BackupEvent] = field(default_factory=asyncio.Queue)


class EventHub:
    """Routes events to this process's open sockets. Call it only from the event loop."""

    def __init__(self) -> None:
        self._subscriptions_by_user_id: dict[str, set[Subscription]] = {}

    @contextmanager
    def subscribe(self, user_id: str, session_id: str) -> Iterator[asyncio.Queue[BackupEvent]]:
        subscription = Subscription(session_id)
        subscriptions = self._subscriptions_by_user_id.setdefault(user_id, set())
        subscriptions.add(subscription)
        try:
            yield subscription.queue
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_user_id[user_id]

    def publish_to_user(
        self, user_id: str, event: BackupEvent, excluded_session_id: str | None = None
    ) -> None:
        for subscription in self._subscriptions_by_user_id.get(user_id, ()):
            if subscription.session_id != excluded_session_id:
                subscription.queue.put_nowait(event)

    def disconnect_session(self, user_id: str, session_id: str) -> None:
        for subscription in self._subscriptions_by_user_id.get(user_id, ()):
            if subscription.session_id == session_id:
                subscription.queue.put_nowait(SessionExpiredEvent())
