from fastapi import APIRouter

from daystone_server.acts.service import ActOpening, list_act_openings
from daystone_server.context import Context

router = APIRouter(tags=["config"])


@router.get("/config/acts")
def get_act_schedule(context: Context) -> list[ActOpening]:
    """List the acts that have an opening date."""
    return list_act_openings(context.database)
