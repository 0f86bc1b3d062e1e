from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from daystone_server.database import Base


class ActSchedule(Base):
    __tablename__ = "act_schedules"

    act: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    opens_at: Mapped[datetime]
