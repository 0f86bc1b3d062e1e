from datetime import datetime

from sqlalchemy import delete, select

from daystone_server.acts.models import ActSchedule
from daystone_server.database import Database
from daystone_server.schemas import ApiModel

SCHEDULED_ACTS = (3, 4)


class ActOpening(ApiModel):
    act: int
    opens_at: datetime


def list_act_openings(database: Database) -> list[ActOpening]:
    with database.read() as transaction:
        rows = transaction.scalars(select(ActSchedule).order_by(ActSchedule.act))
        return [ActOpening(act=row.act, opens_at=row.opens_at) for row in rows]


def set_act_opening(database: Database, act: int, opens_at: datetime) -> None:
    with database.write() as transaction:
        transaction.merge(ActSchedule(act=act, opens_at=opens_at))


def clear_act_opening(database: Database, act: int) -> None:
    with database.write() as transaction:
        transaction.execute(delete(ActSchedule).where(ActSchedule.act == act))
