from anyio import to_thread
from fastapi import APIRouter

from daystone_server.auth.schemas import AuthSession
from daystone_server.context import Context
from daystone_server.providers.schemas import PlatformCredential
from daystone_server.providers.service import exchange_credential
from daystone_server.rate_limits.clients import ClientKey, count_client_request

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/platform")
async def sign_in_with_platform(
    context: Context, client_key: ClientKey, body: PlatformCredential
) -> AuthSession:
    """Exchange an Apple or Google ID token for a session."""
    await to_thread.run_sync(count_client_request, context, client_key, "platform_sign_in")
    return await to_thread.run_sync(
        exchange_credential, context, body, limiter=context.provider_thread_limiter
    )
