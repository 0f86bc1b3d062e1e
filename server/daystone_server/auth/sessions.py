"""Session tokens. Each names a row, so deleting the row revokes the token at once."""

from datetime import timedelta
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from jose import jwt
from jose.exceptions import JOSEError
from pydantic import AwareDatetime, BaseModel, Field, ValidationError
from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from daystone_server.accounts.models import User
from daystone_server.auth.models import UserSession
from daystone_server.auth.schemas import AccountDetails, AuthSession
from daystone_server.clock import get_now
from daystone_server.context import Context
from daystone_server.database import Database
from daystone_server.errors import ApiError, ErrorCode
from daystone_server.settings import Settings

TOKEN_ALGORITHM = "HS256"
TOKEN_AUDIENCE = "daystone-session"

# Built once, because building a statement costs more than running it and every request needs it.
SELECT_SESSION_USER = select(UserSession.user_id).where(UserSession.id == bindparam("session_id"))

bearer_scheme = HTTPBearer(auto_error=False)


class SessionClaims(BaseModel):
    """python-jose accepts a token without `aud` or `exp`, so this model requires them."""

    id: str = Field(alias="sid")
    user_id: str = Field(alias="sub")
    audience: str = Field(alias="aud")
    expires_at: AwareDatetime = Field(alias="exp")


def create_session(transaction: Session, settings: Settings, user: User) -> AuthSession:
    expires_at = get_now() + timedelta(days=settings.session_lifetime_days)
    session = UserSession(user_id=user.id, expires_at=expires_at)
    transaction.add(session)
    transaction.flush()
    claims = {"sid": session.id, "sub": user.id, "aud": TOKEN_AUDIENCE, "exp": expires_at}
    token = jwt.encode(claims, settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)
    return AuthSession(token=token, account=AccountDetails(id=user.id, email=user.email))


def decode_session_token(settings: Settings, token: str) -> SessionClaims:
    """Verify the signature and expiry of `token`, but not that its session still exists."""
    secret_key = settings.secret_key.get_secret_value()
    try:
        claims = jwt.decode(token, secret_key, [TOKEN_ALGORITHM], audience=TOKEN_AUDIENCE)
        return SessionClaims.model_validate(claims)
    # python-jose parses the unverified header, where deep nesting raises RecursionError.
    except (JOSEError, ValidationError, RecursionError):
        raise create_session_error() from None


def require_stored_session(transaction: Session, session: SessionClaims) -> None:
    user_id = transaction.connection().scalar(SELECT_SESSION_USER, {"session_id": session.id})
    if user_id != session.user_id:
        raise create_session_error()


def delete_session(database: Database, session_id: str) -> None:
    with database.write() as transaction:
        transaction.execute(delete(UserSession).where(UserSession.id == session_id))


def create_session_error() -> ApiError:
    return ApiError(ErrorCode.SESSION_EXPIRED, {"WWW-Authenticate": "Bearer"})


async def get_signed_claims(
    context: Context,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> SessionClaims:
    if credentials is None:
        raise create_session_error()
    return decode_session_token(context.settings, credentials.credentials)


# The session may be revoked: the route must call require_stored_session in its own transaction.
SignedClaims = Annotated[SessionClaims, Depends(get_signed_claims)]


def get_current_session(context: Context, session: SignedClaims) -> SessionClaims:
    with context.database.read() as transaction:
        require_stored_session(transaction, session)
    return session


CurrentSession = Annotated[SessionClaims, Depends(get_current_session)]
