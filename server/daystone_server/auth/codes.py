"""Six-digit codes that prove control of an e-mail address."""

import secrets
from datetime import timedelta

from fastapi.concurrency import run_in_threadpool
from passlib.hash import pbkdf2_sha256

from daystone_server.auth.mail import MailKind, send_code_mail
from daystone_server.auth.models import SignInCode
from daystone_server.clock import get_now
from daystone_server.context import AppContext
from daystone_server.digests import compute_digest
from daystone_server.errors import ApiError, ErrorCode
from daystone_server.rate_limits.clients import count_client_request
from daystone_server.rate_limits.service import RateLimit
from daystone_server.settings import Settings

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS_PER_CODE = 5
MAX_REQUESTS_PER_ADDRESS = 5
MAX_FAILURES_PER_ADDRESS = 10


async def send_code(
    context: AppContext, client_key: str, email: str, language: str, mail_kind: MailKind
) -> None:
    """Send a new code. It replaces the previous one only if the SMTP server accepts the mail."""
    await run_in_threadpool(_count_request, context, client_key, email)
    code = f"{secrets.randbelow(1_000_000):06d}"
    try:
        await send_code_mail(context.settings, email, code, language, mail_kind)
    except ApiError:
        # Retries during an SMTP outage must not lock the address for an hour.
        await run_in_threadpool(_uncount_request, context, email)
        raise
    await run_in_threadpool(_store_code, context, email, code)


def consume_code(context: AppContext, client_key: str, email: str, code: str) -> None:
    """Delete the address's code if it equals `code`; otherwise raise ApiError.

    The attempt is committed as a failure before the comparison, so concurrent guesses cannot
    exceed the limits, and the slow hash runs outside the write lock.
    """
    count_client_request(context, client_key, "verify_code")
    email_digest = compute_digest(context.settings, email)
    failure_limit = _get_failure_limit(context.settings, email)

    with context.database.write() as transaction:
        failure_limit.increment_count(transaction)
        stored = transaction.get(SignInCode, email_digest)
        if (
            stored is None
            or stored.expires_at <= get_now()
            or stored.attempt_count >= MAX_ATTEMPTS_PER_CODE
        ):
            raise ApiError(ErrorCode.CODE_EXPIRED)
        stored.attempt_count += 1

    if not pbkdf2_sha256.verify(compute_digest(context.settings, code), stored.code_hash):
        raise ApiError(ErrorCode.WRONG_CODE)

    with context.database.write() as transaction:
        current = transaction.get(SignInCode, email_digest)
        if current is None or current.code_hash != stored.code_hash:
            raise ApiError(ErrorCode.CODE_EXPIRED)
        transaction.delete(current)
        failure_limit.decrement_count(transaction)


def _store_code(context: AppContext, email: str, code: str) -> None:
    # A million codes are quick to try against a leaked hash, so the secret key is mixed in.
    code_hash = pbkdf2_sha256.hash(compute_digest(context.settings, code))
    with context.database.write() as transaction:
        transaction.merge(
            SignInCode(
                email_digest=compute_digest(context.settings, email),
                code_hash=code_hash,
                attempt_count=0,
                expires_at=get_now() + CODE_LIFETIME,
            )
        )


def _count_request(context: AppContext, client_key: str, email: str) -> None:
    count_client_request(context, client_key, "request_code")
    with context.database.write() as transaction:
        _get_request_limit(context.settings, email).increment_count(transaction)


def _uncount_request(context: AppContext, email: str) -> None:
    with context.database.write() as transaction:
        _get_request_limit(context.settings, email).decrement_count(transaction)


def _get_request_limit(settings: Settings, email: str) -> RateLimit:
    return RateLimit(compute_digest(settings, f"code_requests:{email}"), MAX_REQUESTS_PER_ADDRESS)


def _get_failure_limit(settings: Settings, email: str) -> RateLimit:
    return RateLimit(compute_digest(settings, f"code_failures:{email}"), MAX_FAILURES_PER_ADDRESS)
