from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from daystone_server.accounts.models import User
from daystone_server.auth.models import SignInCode
from daystone_server.context import AppContext
from daystone_server.digests import compute_digest
from daystone_server.providers.revocations import enqueue_revocations


def find_user(transaction: Session, email: str) -> User | None:
    return transaction.scalar(select(User).where(User.email == email))


def create_user(transaction: Session, email: str | None) -> User:
    user = User(email=email)
    transaction.add(user)
    transaction.flush()
    return user


def find_or_create_user(transaction: Session, email: str) -> User:
    return find_user(transaction, email) or create_user(transaction, email)


def delete_user(context: AppContext, user_id: str) -> None:
    """Delete the user with their backup, sessions, identities and code, in one transaction."""
    with context.database.write() as transaction:
        user = transaction.get(User, user_id)
        if user is None:
            return
        enqueue_revocations(transaction, user_id)
        if user.email is not None:
            email_digest = compute_digest(context.settings, user.email)
            transaction.execute(delete(SignInCode).where(SignInCode.email_digest == email_digest))
        transaction.delete(user)
    context.database.truncate_wal()
