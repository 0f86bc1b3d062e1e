from contextlib import closing
from importlib import import_module

from alembic import context

from daystone_server.database import Base, Database
from daystone_server.settings import StorageSettings

DOMAINS_WITH_MODELS = ("accounts", "acts", "auth", "backups", "providers", "rate_limits")


def run_migrations() -> None:
    for domain in DOMAINS_WITH_MODELS:
        import_module(f"daystone_server.{domain}.models")
    path = context.config.attributes.get("database_path") or StorageSettings().database_path
    with closing(Database(path)) as database, database.engine.connect() as connection:
        # A batch operation drops and recreates a table, which would cascade to its children.
        connection.exec_driver_sql("PRAGMA foreign_keys = OFF")
        connection.exec_driver_sql("BEGIN IMMEDIATE")
        context.configure(connection, target_metadata=Base.metadata, render_as_batch=True)
        context.run_migrations()
        connection.commit()


run_migrations()
