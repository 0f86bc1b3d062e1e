from fastapi import APIRouter
from fastapi.concurrency import run_in_threadpool

from daystone_server.accounts.service import delete_user
from daystone_server.auth.sessions import CurrentSession
from daystone_server.backups.schemas import AccountDeletedEvent
from daystone_server.context import Context

router = APIRouter(tags=["account"])


@router.delete("/account", status_code=204)
async def delete_account(context: Context, session: CurrentSession) -> None:
    """Delete the user and everything stored for them."""
    await run_in_threadpool(delete_user, context, session.user_id)
    context.event_hub.publish_to_user(
        session.user_id, AccountDeletedEvent(), excluded_session_id=session.id
    )
    context.event_hub.disconnect_session(session.user_id, session.id)
