import logging

from sqlalchemy.orm import Session

from daystone_server.accounts.models import User
from daystone_server.accounts.service import create_user, find_or_create_user
from daystone_server.auth.schemas import AuthSession
from daystone_server.auth.sessions import create_session
from daystone_server.context import AppContext
from daystone_server.errors import ApiError, ErrorCode
from daystone_server.providers.apple import AppleClient, AppleRequestError
from daystone_server.providers.id_tokens import VerifiedIdToken, verify_id_token
from daystone_server.providers.models import Identity, UsedNonce
from daystone_server.providers.schemas import PlatformCredential

logger = logging.getLogger(__name__)


def exchange_credential(context: AppContext, credential: PlatformCredential) -> AuthSession:
    id_token = verify_id_token(context.settings, context.key_sets, credential)
    with context.database.write() as transaction:
        _consume_nonce(transaction, id_token)
    refresh_token = _fetch_refresh_token(context, credential, id_token.client_id)

    with context.database.write() as transaction:
        identity = _find_or_create_identity(transaction, id_token)
        if refresh_token is not None:
            identity.refresh_token = refresh_token
            identity.client_id = id_token.client_id
        user = transaction.get_one(User, identity.user_id)
        return create_session(transaction, context.settings, user)


def _consume_nonce(transaction: Session, id_token: VerifiedIdToken) -> None:
    if transaction.get(UsedNonce, id_token.nonce_digest) is not None:
        raise ApiError(ErrorCode.INVALID_ID_TOKEN)
    transaction.add(UsedNonce(digest=id_token.nonce_digest, expires_at=id_token.expires_at))


def _fetch_refresh_token(
    context: AppContext, credential: PlatformCredential, client_id: str
) -> str | None:
    """Return None on failure: the ID token alone proves the identity, so sign-in continues."""
    if credential.provider != "apple" or credential.authorization_code is None:
        return None
    apple_client = AppleClient(context.settings, context.http_client)
    try:
        return apple_client.fetch_refresh_token(client_id, credential.authorization_code)
    except AppleRequestError as error:
        logger.warning("Exchanging an Apple authorization code failed: %s.", error)
        return None


def _find_or_create_identity(transaction: Session, id_token: VerifiedIdToken) -> Identity:
    identity = transaction.get(Identity, (id_token.provider, id_token.subject))
    if identity is None:
        email = id_token.trusted_email
        user = find_or_create_user(transaction, email) if email else create_user(transaction, None)
        identity = Identity(provider=id_token.provider, subject=id_token.subject, user_id=user.id)
        transaction.add(identity)
    return identity
