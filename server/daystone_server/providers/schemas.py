from typing import Annotated, Literal

from pydantic import Field

from daystone_server.schemas import ApiModel

Provider = Literal["apple", "google"]


class PlatformCredential(ApiModel):
    provider: Provider
    id_token: Annotated[str, Field(max_length=8192)]
    nonce: Annotated[str, Field(max_length=256)] | None = Field(
        default=None,
        description="The value whose hexadecimal SHA-256 digest is the ID token's nonce claim.",
    )
    authorization_code: Annotated[str, Field(max_length=1024)] | None = None
