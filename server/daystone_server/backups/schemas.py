from datetime import datetime
from typing import Annotated, Any, Literal

from pydantic import Field

from daystone_server.schemas import ApiModel

MAX_SCHEMA_VERSION = 2**31 - 1


class BackupUpload(ApiModel):
    payload: dict[str, Any]
    schema_version: Annotated[int, Field(strict=True, ge=0, le=MAX_SCHEMA_VERSION)]


class BackupReceipt(ApiModel):
    revision: str
    updated_at: datetime


class BackupMetadata(BackupReceipt):
    schema_version: int


class CloudBackup(BackupMetadata):
    payload: dict[str, Any]


class SubscriptionRequest(ApiModel):
    """The client's first message on the event socket."""

    token: str


class ConnectedEvent(ApiModel):
    type: Literal["connected"] = "connected"
    revision: str | None


class BackupChangedEvent(ApiModel):
    type: Literal["backupChanged"] = "backupChanged"
    revision: str


class AccountDeletedEvent(ApiModel):
    type: Literal["accountDeleted"] = "accountDeleted"


class SessionExpiredEvent(ApiModel):
    type: Literal["sessionExpired"] = "sessionExpired"


BackupEvent = ConnectedEvent | BackupChangedEvent | AccountDeletedEvent | SessionExpiredEvent
