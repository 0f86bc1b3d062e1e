"""The socket that tells a user's other devices about changes."""

import asyncio
from contextlib import suppress

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from daystone_server.auth.sessions import decode_session_token
from daystone_server.backups.schemas import (
    BackupChangedEvent,
    BackupEvent,
    ConnectedEvent,
    SessionExpiredEvent,
    SubscriptionRequest,
)
from daystone_server.backups.service import load_revision
from daystone_server.clock import get_now
from daystone_server.context import AppContext, Context
from daystone_server.errors import ApiError

AUTHENTICATION_TIMEOUT_SECONDS = 10

router = APIRouter()


@router.websocket("/backup/events")
async def stream_backup_events(context: Context, websocket: WebSocket) -> None:
    """The client sends `{"token": ...}` first, which keeps the token out of URLs and logs."""
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        token = await receive_token(websocket)
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(cancel_on_disconnect, websocket, task_group.cancel_scope)
            with suppress(WebSocketDisconnect):
                await send_session_events(context, websocket, token)
                await websocket.close()
            task_group.cancel_scope.cancel()


async def receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            message = await websocket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return SubscriptionRequest.model_validate_json(message.get("text") or "").token
    except (TimeoutError, ValidationError):
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION) from None


async def cancel_on_disconnect(websocket: WebSocket, cancel_scope: anyio.CancelScope) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        continue
    cancel_scope.cancel()


async def send_session_events(context: AppContext, websocket: WebSocket, token: str) -> None:
    """Send events until the session expires or is revoked, or the account is deleted."""
    try:
        session = decode_session_token(context.settings, token)
        # Subscribing before the query means that no change can fall between the two.
        with context.event_hub.subscribe(session.user_id, session.id) as queue:
            revision = await run_in_threadpool(load_revision, context.database, session)
            event: BackupEvent = ConnectedEvent(revision=revision)
            async with asyncio.timeout((session.expires_at - get_now()).total_seconds()):
                while isinstance(event, ConnectedEvent | BackupChangedEvent):
                    await websocket.send_text(event.model_dump_json(by_alias=True))
                    event = await queue.get()
    except (ApiError, TimeoutError):
        event = SessionExpiredEvent()
    await websocket.send_text(event.model_dump_json(by_alias=True))
