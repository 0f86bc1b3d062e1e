"""Typed settings, read from environment variables with the prefix DAYSTONE_."""

from pathlib import Path
from typing import Literal

from pydantic import PositiveFloat, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
PLACEHOLDER_WORDS = ("change", "example", "password", "placeholder", "secret")


class StorageSettings(BaseSettings):
    """The subset of settings that the database commands need."""

    model_config = SettingsConfigDict(env_prefix="DAYSTONE_", hide_input_in_errors=True)

    data_directory: Path = Path("data")

    @property
    def database_path(self) -> Path:
        return self.data_directory / "daystone.sqlite3"

    @property
    def broker_path(self) -> Path:
        return self.data_directory / "broker.sqlite3"


class Settings(StorageSettings):
    secret_key: SecretStr
    session_lifetime_days: PositiveInt = 365
    client_requests_per_hour: PositiveInt = 60
    cors_origins: list[str] = []
    broker_url: SecretStr | None = None

    mail_sender: str
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    # Below the app's 10 s request timeout, so that the app receives the 503.
    smtp_timeout_seconds: PositiveFloat = 7

    apple_client_ids: list[str] = []
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: SecretStr | None = None
    apple_issuers: list[str] = ["https://appleid.apple.com"]
    apple_key_set_url: str = "https://appleid.apple.com/auth/keys"
    apple_token_url: str = "https://appleid.apple.com/auth/token"
    apple_revoke_url: str = "https://appleid.apple.com/auth/revoke"

    google_client_ids: list[str] = []
    google_issuers: list[str] = ["https://accounts.google.com", "accounts.google.com"]
    google_key_set_url: str = "https://www.googleapis.com/oauth2/v3/certs"

    @field_validator("secret_key")
    @classmethod
    def reject_weak_secret(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_LENGTH
            or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS
            or any(word in value.lower() for word in PLACEHOLDER_WORDS)
        ):
            raise ValueError(
                f"DAYSTONE_SECRET_KEY must be at least {MIN_SECRET_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key
