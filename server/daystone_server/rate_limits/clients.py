"""Rate limits keyed on the client's IP address."""

from ipaddress import IPv6Address, IPv6Network
from typing import Annotated, Literal

from fastapi import Depends, Request

from daystone_server.context import AppContext
from daystone_server.digests import compute_digest
from daystone_server.rate_limits.service import RateLimit

ClientAction = Literal["request_code", "verify_code", "platform_sign_in", "report_event"]


async def get_client_key(request: Request) -> str:
    """Return the IP address, or for IPv6 its /64 network, all of which one subscriber controls."""
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


ClientKey = Annotated[str, Depends(get_client_key)]


def count_client_request(context: AppContext, client_key: str, action: ClientAction) -> None:
    """Count one request of the client for `action`, or raise RATE_LIMITED."""
    key_digest = compute_digest(context.settings, f"{action}:{client_key}")
    limit = RateLimit(key_digest, context.settings.client_requests_per_hour)
    with context.database.write() as transaction:
        limit.increment_count(transaction)
