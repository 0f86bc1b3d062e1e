import logging
from typing import Literal

from fastapi import APIRouter
from pydantic import ConfigDict

from daystone_server.context import Context
from daystone_server.rate_limits.clients import ClientKey, count_client_request
from daystone_server.schemas import ApiModel

logger = logging.getLogger(__name__)
router = APIRouter(tags=["monitoring"])


class MonitoringEvent(ApiModel):
    model_config = ConfigDict(extra="forbid")

    name: Literal["variantReused", "recordUnreadable", "recordWriteFailed", "renderError"]


@router.post("/events", status_code=204)
def report_event(context: Context, client_key: ClientKey, body: MonitoringEvent) -> None:
    """Log the event's name, without any identifier."""
    count_client_request(context, client_key, "report_event")
    logger.warning("The app reported %s.", body.name)
