"""Verification of Apple and Google ID tokens."""

import hashlib
from dataclasses import dataclass
from datetime import datetime

from jose import jwt
from jose.exceptions import JOSEError
from pydantic import AwareDatetime, BaseModel, Field, ValidationError

from daystone_server.accounts.email_address import normalize_email
from daystone_server.errors import ApiError, ErrorCode
from daystone_server.providers.key_sets import KeySetCache
from daystone_server.providers.schemas import PlatformCredential, Provider
from daystone_server.settings import Settings

ID_TOKEN_ALGORITHM = "RS256"


@dataclass(frozen=True)
class ProviderSettings:
    client_ids: list[str]
    issuers: list[str]
    key_set_url: str


@dataclass(frozen=True)
class VerifiedIdToken:
    provider: Provider
    subject: str
    client_id: str
    # Set only if the provider is authoritative for the address and has verified it.
    trusted_email: str | None
    nonce_digest: str
    expires_at: datetime


class IdTokenHeader(BaseModel):
    kid: str


class IdTokenClaims(BaseModel):
    iss: str
    sub: str = Field(min_length=1)
    aud: str | list[str]
    exp: AwareDatetime
    nonce: str | None = None
    email: str | None = None
    # Apple may send the string "true" or "false", which Pydantic converts.
    email_verified: bool = False
    hd: str | None = None


def verify_id_token(
    settings: Settings, key_sets: KeySetCache, credential: PlatformCredential
) -> VerifiedIdToken:
    provider_settings = _get_provider_settings(settings, credential.provider)
    if not provider_settings.client_ids:
        raise ApiError(ErrorCode.PROVIDER_UNAVAILABLE)

    claims = _decode_claims(key_sets, provider_settings.key_set_url, credential.id_token)
    audiences = [claims.aud] if isinstance(claims.aud, str) else claims.aud
    client_ids = [audience for audience in audiences if audience in provider_settings.client_ids]
    if (
        not client_ids
        or claims.iss not in provider_settings.issuers
        or not _is_nonce_valid(credential, claims)
    ):
        raise ApiError(ErrorCode.INVALID_ID_TOKEN)

    # Without a nonce the signed part identifies the token. The signature cannot, because one
    # signature has several base64 encodings.
    signed_part = credential.id_token.rpartition(".")[0]
    return VerifiedIdToken(
        provider=credential.provider,
        subject=claims.sub,
        client_id=client_ids[0],
        trusted_email=_get_trusted_email(credential.provider, claims),
        nonce_digest=claims.nonce or _compute_sha256(signed_part),
        expires_at=claims.exp,
    )


def _get_provider_settings(settings: Settings, provider: Provider) -> ProviderSettings:
    if provider == "apple":
        return ProviderSettings(
            settings.apple_client_ids, settings.apple_issuers, settings.apple_key_set_url
        )
    return ProviderSettings(
        settings.google_client_ids, settings.google_issuers, settings.google_key_set_url
    )


def _decode_claims(key_sets: KeySetCache, key_set_url: str, id_token: str) -> IdTokenClaims:
    # python-jose ignores `kid`, supports only one expected audience, and rejects Google's
    # `at_hash` without the access token, so those checks are not left to it.
    options = {"verify_aud": False, "verify_at_hash": False}
    try:
        header = IdTokenHeader.model_validate(jwt.get_unverified_header(id_token))
        key = key_sets.find_key(key_set_url, header.kid)
        if key is None:
            raise ApiError(ErrorCode.INVALID_ID_TOKEN)
        claims = jwt.decode(id_token, key, [ID_TOKEN_ALGORITHM], options=options)
        return IdTokenClaims.model_validate(claims)
    except (JOSEError, ValidationError, RecursionError):
        raise ApiError(ErrorCode.INVALID_ID_TOKEN) from None


def _is_nonce_valid(credential: PlatformCredential, claims: IdTokenClaims) -> bool:
    if credential.nonce is None:
        # The app's Google sign-in library cannot set a nonce, though Google's iOS SDK adds its own.
        return credential.provider == "google"
    return claims.nonce == _compute_sha256(credential.nonce)


def _get_trusted_email(provider: Provider, claims: IdTokenClaims) -> str | None:
    if claims.email is None or not claims.email_verified:
        return None
    try:
        email = normalize_email(claims.email)
    except ValueError:
        return None
    is_authoritative = provider == "apple" or email.endswith("@gmail.com") or bool(claims.hd)
    return email if is_authoritative else None


def _compute_sha256(value: str) -> str:
    return hashlib.sha256(value.encode()).hexdigest()
