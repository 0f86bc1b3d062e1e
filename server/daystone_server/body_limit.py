from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from daystone_server.errors import ApiError, ErrorCode

MAX_BACKUP_BODY_BYTES = 5 * 1024 * 1024
MAX_OTHER_BODY_BYTES = 16 * 1024


class BodyLimitMiddleware:
    """Reject an oversized body before it is read whole, with or without a Content-Length.

    Starlette's own middleware responds in plain text, without an error code.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        max_bytes = MAX_BACKUP_BODY_BYTES if scope["path"] == "/backup" else MAX_OTHER_BODY_BYTES
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if declared_bytes > max_bytes:
                raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE)
            return message

        await self.app(scope, receive_within_limit, send)
