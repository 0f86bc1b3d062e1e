"""Apple's token endpoints. Revoking access needs the refresh token of an authorization code."""

from datetime import timedelta

import httpx2
from jose import jwt
from jose.exceptions import JOSEError
from pydantic import BaseModel, ValidationError

from daystone_server.clock import get_now
from daystone_server.settings import Settings

CLIENT_SECRET_AUDIENCE = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


class AppleRequestError(Exception):
    """A request to Apple failed. The message holds no token and is safe to log."""


class TokenResponse(BaseModel):
    refresh_token: str


class AppleClient:
    def __init__(self, settings: Settings, http_client: httpx2.Client) -> None:
        self._settings = settings
        self._http_client = http_client

    def fetch_refresh_token(self, client_id: str, authorization_code: str) -> str:
        fields = {"grant_type": "authorization_code", "code": authorization_code}
        response = self._post_form(self._settings.apple_token_url, client_id, fields)
        try:
            return TokenResponse.model_validate_json(response.content).refresh_token
        except ValidationError:
            raise AppleRequestError("the token response has no refresh_token") from None

    def revoke_refresh_token(self, client_id: str, refresh_token: str) -> None:
        fields = {"token_type_hint": "refresh_token", "token": refresh_token}
        self._post_form(self._settings.apple_revoke_url, client_id, fields)

    def _post_form(self, url: str, client_id: str, fields: dict[str, str]) -> httpx2.Response:
        client_secret = self._create_client_secret(client_id)
        form = {"client_id": client_id, "client_secret": client_secret, **fields}
        try:
            response = self._http_client.post(url, data=form)
        except httpx2.HTTPError as error:
            raise AppleRequestError(f"POST {url} raised {type(error).__name__}") from None
        if not response.is_success:
            raise AppleRequestError(f"POST {url} returned status {response.status_code}")
        return response

    def _create_client_secret(self, client_id: str) -> str:
        settings = self._settings
        if not (settings.apple_team_id and settings.apple_key_id and settings.apple_private_key):
            raise AppleRequestError("apple_team_id, apple_key_id or apple_private_key is not set")
        now = get_now()
        claims = {
            "iss": settings.apple_team_id,
            "sub": client_id,
            "aud": CLIENT_SECRET_AUDIENCE,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        private_key = settings.apple_private_key.get_secret_value()
        try:
            return jwt.encode(claims, private_key, "ES256", {"kid": settings.apple_key_id})
        except (JOSEError, ValueError):
            raise AppleRequestError("apple_private_key is not a P-256 key in PEM format") from None
