"""The application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from typing import Literal

import httpx2
from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic.alias_generators import to_camel

from daystone_server.accounts import deletion_form
from daystone_server.accounts import routes as account_routes
from daystone_server.acts import routes as act_routes
from daystone_server.auth import routes as auth_routes
from daystone_server.backups import event_routes as backup_event_routes
from daystone_server.backups import routes as backup_routes
from daystone_server.backups.event_hub import EventHub
from daystone_server.body_limit import BodyLimitMiddleware
from daystone_server.context import AppContext
from daystone_server.database import Database
from daystone_server.errors import ErrorResponse, register_error_handlers
from daystone_server.monitoring import routes as monitoring_routes
from daystone_server.providers import routes as provider_routes
from daystone_server.providers.key_sets import PROVIDER_TIMEOUT_SECONDS, KeySetCache
from daystone_server.schemas import ApiModel
from daystone_server.settings import Settings

# These threads run SQLite and hashing. With AnyIO's default of 40, the one that holds the write
# lock waits behind the others for the GIL, which more than doubles the p99 latency of uploads.
DEFAULT_THREAD_COUNT = 4
# Platform sign-in waits on Apple and Google, so it must not occupy the default threads.
PROVIDER_THREAD_COUNT = 16

health_router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@health_router.get("/health")
async def get_health() -> Health:
    return Health(status="ok")


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    to_thread.current_default_thread_limiter().total_tokens = DEFAULT_THREAD_COUNT
    yield
    context: AppContext = app.state.context
    context.http_client.close()
    context.database.close()


def create_routed_app() -> FastAPI:
    """Return the routes without a context, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Daystone API",
        version=version("daystone-server"),
        lifespan=manage_lifespan,
        docs=None,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    register_error_handlers(app)
    for router in (
        backup_routes.router,
        backup_event_routes.router,
        auth_routes.router,
        provider_routes.router,
        account_routes.router,
        deletion_form.router,
        act_routes.router,
        monitoring_routes.router,
        health_router,
    ):
        app.include_router(router)
    return app


def create_app(settings: Settings, http_transport: httpx2.BaseTransport | None = None) -> FastAPI:
    """Create the application. `http_transport` carries its requests to Apple and Google."""
    app = create_routed_app()
    http_client = httpx2.Client(transport=http_transport, timeout=PROVIDER_TIMEOUT_SECONDS)
    app.state.context = AppContext(
        settings=settings,
        database=Database(settings.database_path),
        http_client=http_client,
        key_sets=KeySetCache(http_client),
        provider_thread_limiter=CapacityLimiter(PROVIDER_THREAD_COUNT),
        event_hub=EventHub(),
    )
    app.add_middleware(BodyLimitMiddleware)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["ETag", "Retry-After"],
        )
    return app
