"""The objects that live as long as the application, and the dependencies that provide them."""

from dataclasses import dataclass
from typing import Annotated

import httpx2
from anyio import CapacityLimiter
from fastapi import Depends, Header
from starlette.requests import HTTPConnection

from daystone_server.backups.event_hub import EventHub
from daystone_server.database import Database
from daystone_server.localization import select_language
from daystone_server.providers.key_sets import KeySetCache
from daystone_server.settings import Settings


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    database: Database
    http_client: httpx2.Client
    key_sets: KeySetCache
    provider_thread_limiter: CapacityLimiter
    event_hub: EventHub


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


async def get_language(accept_language: Annotated[str, Header()] = "") -> str:
    return select_language(accept_language)


Context = Annotated[AppContext, Depends(get_context)]
Language = Annotated[str, Depends(get_language)]
