from typing import Annotated

from fastapi import APIRouter, Header, Request, Response
from fastapi.concurrency import run_in_threadpool
from pydantic_core import to_json
from starlette.requests import ClientDisconnect

from daystone_server.auth.sessions import SignedClaims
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
    format_etag,
    load_backup,
    store_backup,
)
from daystone_server.backups.uploads import SerializedUpload, parse_upload
from daystone_server.context import Context
from daystone_server.errors import ApiError, ErrorCode

UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {"application/json": {"schema": BackupUpload.model_json_schema()}},
}

router = APIRouter(tags=["backup"])


@router.get("/backup", response_model=CloudBackup)
def get_backup(context: Context, session: SignedClaims) -> Response:
    """Return the user's backup, with its revision as the ETag."""
    backup = load_backup(context.database, session)
    headers = {"ETag": format_etag(backup.revision), "Cache-Control": "no-store"}
    return Response(serialize_backup(backup), media_type="application/json", headers=headers)


@router.put("/backup", openapi_extra={"requestBody": UPLOAD_REQUEST_BODY})
async def put_backup(
    context: Context,
    session: SignedClaims,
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
    """Replace a body parameter, which FastAPI would decode whole and before authentication."""
    try:
        return parse_upload(await request.body())
    except ClientDisconnect:
        raise ApiError(ErrorCode.INVALID_REQUEST) from None


def serialize_backup(backup: Backup) -> bytes:
    """Return a CloudBackup as JSON, embedding the stored payload without parsing it."""
    metadata = BackupMetadata(
        revision=backup.revision, updated_at=backup.updated_at, schema_version=backup.schema_version
    )
    metadata_json = to_json(metadata, by_alias=True)
    return b"".join([b'{"payload":', backup.payload_json, b",", metadata_json.removeprefix(b"{")])
