from typing import Annotated

from fastapi import APIRouter, Header, Request, Response
from fastapi.concurrency import run_in_threadpool
from pydantic_core import from_json, to_json
from starlette.requests import ClientDisconnect

from daystone_server.auth.sessions import CurrentSession
from daystone_server.backups.models import Backup
from daystone_server.backups.schemas import (
    BackupChangedEvent,
    BackupMetadata,
    BackupReceipt,
    BackupUpload,
    CloudBackup,
)
from daystone_server.backups.service import (
    Precondition,
    SerializedUpload,
    format_etag,
    load_backup,
    store_backup,
)
from daystone_server.context import Context
from daystone_server.errors import ApiError, ErrorCode

UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {"application/json": {"schema": BackupUpload.model_json_schema()}},
}

router = APIRouter(tags=["backup"])


@router.get("/backup", response_model=CloudBackup)
def get_backup(context: Context, session: CurrentSession) -> Response:
    """Return the user's backup, with its revision as the ETag."""
    backup = load_backup(context.database, session.user_id)
    headers = {"ETag": format_etag(backup.revision), "Cache-Control": "no-store"}
    return Response(serialize_backup(backup), media_type="application/json", headers=headers)


@router.put("/backup", openapi_extra={"requestBody": UPLOAD_REQUEST_BODY})
async def put_backup(
    context: Context,
    session: CurrentSession,
    request: Request,
    response: Response,
    if_match: Annotated[str | None, Header()] = None,
    if_none_match: Annotated[str | None, Header()] = None,
) -> BackupReceipt:
    """Replace the user's backup if the If-Match or If-None-Match precondition holds."""
    upload = await read_upload(request)
    precondition = Precondition(if_match, if_none_match)
    receipt = await run_in_threadpool(store_backup, context.database, session, upload, precondition)
    context.event_hub.publish_to_user(
        session.user_id,
        BackupChangedEvent(revision=receipt.revision),
        excluded_session_id=session.id,
    )
    response.headers["ETag"] = format_etag(receipt.revision)
    return receipt


async def read_upload(request: Request) -> SerializedUpload:
    """Validate the body and keep only the payload's bytes.

    FastAPI would parse a body parameter before authentication, and hold the parsed objects, many
    times the body's size, while the request waits for the write lock.
    """
    try:
        body = await request.body()
        # from_json also rejects nesting deeper than 200 levels.
        upload = BackupUpload.model_validate(from_json(body, allow_inf_nan=False))
    except (ValueError, ClientDisconnect):
        raise ApiError(ErrorCode.INVALID_REQUEST) from None
    return SerializedUpload(to_json(upload.payload, inf_nan_mode="null"), upload.schema_version)


def serialize_backup(backup: Backup) -> bytes:
    """Return a CloudBackup as JSON, embedding the stored payload without parsing it."""
    metadata = BackupMetadata(
        revision=backup.revision, updated_at=backup.updated_at, schema_version=backup.schema_version
    )
    metadata_json = to_json(metadata, by_alias=True)
    return b'{"payload":%b,%b' % (backup.payload_json, metadata_json.removeprefix(b"{"))
