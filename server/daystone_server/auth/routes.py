from fastapi import APIRouter
from fastapi.concurrency import run_in_threadpool

from daystone_server.accounts.service import find_or_create_user
from daystone_server.auth.codes import consume_code, send_code
from daystone_server.auth.schemas import AuthSession, CodeRequest, CodeVerification
from daystone_server.auth.sessions import CurrentSession, create_session, delete_session
from daystone_server.context import Context, Language
from daystone_server.rate_limits.clients import ClientKey

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code/request", status_code=204)
async def request_code(
    context: Context, client_key: ClientKey, language: Language, body: CodeRequest
) -> None:
    """Send a sign-in code. The response is the same for known and unknown addresses."""
    await send_code(context, client_key, body.email, language, "signInMail")


@router.post("/code/verify")
def verify_code(context: Context, client_key: ClientKey, body: CodeVerification) -> AuthSession:
    """Exchange a code for a session, creating the account on the first sign-in."""
    consume_code(context, client_key, body.email, body.code)
    with context.database.write() as transaction:
        user = find_or_create_user(transaction, body.email)
        return create_session(transaction, context.settings, user)


@router.delete("/session", status_code=204)
async def sign_out(context: Context, session: CurrentSession) -> None:
    """Revoke this session. The user's other sessions stay valid."""
    await run_in_threadpool(delete_session, context.database, session.id)
    context.event_hub.disconnect_session(session.user_id, session.id)
