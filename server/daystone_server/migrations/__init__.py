"""Alembic migrations, and the functions that apply and check them."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory

from daystone_server.database import Database

SCRIPT_DIRECTORY = str(Path(__file__).parent)


def create_alembic_config(database_path: Path) -> Config:
    config = Config(attributes={"database_path": database_path})
    config.set_main_option("script_location", SCRIPT_DIRECTORY)
    return config


def migrate_database(database_path: Path) -> None:
    command.upgrade(create_alembic_config(database_path), "head")


def is_schema_current(database: Database) -> bool:
    with database.engine.connect() as connection:
        current_revision = MigrationContext.configure(connection).get_current_revision()
    return current_revision == ScriptDirectory(SCRIPT_DIRECTORY).get_current_head()
