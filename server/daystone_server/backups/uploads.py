"""Validation of an upload that builds no Python objects for its payload.

Those objects would take many times the body's size, and most of the request's CPU time.
"""

import re
from dataclasses import dataclass
from itertools import accumulate
from typing import Annotated

import msgspec

from daystone_server.backups.schemas import MAX_SCHEMA_VERSION
from daystone_server.errors import ApiError, ErrorCode

MAX_NESTING_DEPTH = 200

ESCAPE_SEQUENCE_PATTERN = re.compile(rb"\\.")
NON_DELIMITER_BYTES = bytes(set(range(256)) - set(b'"[]{}'))
# As signed bytes, an opening bracket becomes 1 and a closing bracket -1.
DEPTH_CHANGE_TABLE = bytes.maketrans(b"[{]}", b"\x01\x01\xff\xff")


@dataclass(frozen=True)
class SerializedUpload:
    payload_json: bytes
    schema_version: int


class UploadEnvelope(msgspec.Struct, rename="camel"):
    """A BackupUpload whose payload is checked for JSON syntax but not decoded."""

    payload: msgspec.Raw
    schema_version: Annotated[int, msgspec.Meta(ge=0, le=MAX_SCHEMA_VERSION)]


def parse_upload(body: bytes) -> SerializedUpload:
    """Return the fields of a BackupUpload, or raise INVALID_REQUEST if `body` is not one."""
    try:
        # msgspec does not check the encoding of a Raw field.
        envelope = msgspec.json.decode(body.decode(), type=UploadEnvelope)
    except (ValueError, RecursionError):
        raise ApiError(ErrorCode.INVALID_REQUEST) from None
    payload_json = bytes(envelope.payload)
    if not payload_json.startswith(b"{"):
        raise ApiError(ErrorCode.INVALID_REQUEST)
    return SerializedUpload(payload_json, envelope.schema_version)


def require_bounded_nesting(upload: SerializedUpload) -> None:
    """Raise INVALID_REQUEST if the payload is nested deeper than MAX_NESTING_DEPTH."""
    if get_nesting_depth(upload.payload_json) > MAX_NESTING_DEPTH:
        raise ApiError(ErrorCode.INVALID_REQUEST)


def get_nesting_depth(document: bytes) -> int:
    """Return the maximum depth of arrays and objects in `document`, which must be valid JSON."""
    unescaped = ESCAPE_SEQUENCE_PATTERN.sub(b"", document)
    delimiters = unescaped.translate(DEPTH_CHANGE_TABLE, NON_DELIMITER_BYTES)
    # Removing pairs of quotes first leaves only the strings that contain a bracket to split on.
    outside_strings = delimiters.replace(b'""', b"").split(b'"')[::2]
    # A closing bracket and the opening one after it cancel out, and leave the maximum unchanged.
    depth_changes = b"".join(outside_strings).replace(b"\xff\x01", b"")
    return max(accumulate(memoryview(depth_changes).cast("b")), default=0)
