"""The operator's commands."""

import argparse
import gc
import json
import logging
import sys
from collections.abc import Iterator, Sequence
from contextlib import closing, contextmanager
from datetime import UTC, datetime
from pathlib import Path

import uvicorn
from pydantic import ValidationError

from daystone_server.acts.service import (
    SCHEDULED_ACTS,
    clear_act_opening,
    list_act_openings,
    set_act_opening,
)
from daystone_server.application import create_app, create_routed_app
from daystone_server.body_limit import MAX_OTHER_BODY_BYTES
from daystone_server.database import Database
from daystone_server.migrations import is_schema_current, migrate_database
from daystone_server.settings import Settings, StorageSettings
from daystone_server.worker import create_worker

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s: %(message)s"


def main(argument_list: Sequence[str] | None = None) -> None:
    arguments = create_parser().parse_args(argument_list)
    arguments.run_command(arguments)


def create_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="daystone-server")
    commands = parser.add_subparsers(required=True)

    migrate = commands.add_parser("migrate", help="create or upgrade the database")
    migrate.set_defaults(run_command=run_migrate)

    serve = commands.add_parser("serve", help="run the HTTP server")
    serve.add_argument("--host", default="127.0.0.1")
    serve.add_argument("--port", type=int, default=8000)
    serve.set_defaults(run_command=run_server)

    worker = commands.add_parser("worker", help="run the Celery worker and its scheduler")
    worker.set_defaults(run_command=run_worker)

    list_acts = commands.add_parser("list-acts", help="print the act dates")
    list_acts.set_defaults(run_command=run_list_acts)

    set_act = commands.add_parser("set-act", help="set the date on which an act opens")
    set_act.add_argument("act", type=int, choices=SCHEDULED_ACTS)
    set_act.add_argument("opens_at", type=parse_timestamp, help="ISO 8601; UTC without an offset")
    set_act.set_defaults(run_command=run_set_act)

    clear_act = commands.add_parser("clear-act", help="remove the date of an act")
    clear_act.add_argument("act", type=int, choices=SCHEDULED_ACTS)
    clear_act.set_defaults(run_command=run_clear_act)

    snapshot = commands.add_parser("snapshot", help="write a consistent copy of the database")
    snapshot.add_argument("output_path", type=Path)
    snapshot.set_defaults(run_command=run_snapshot)

    openapi = commands.add_parser("openapi", help="write the OpenAPI document")
    openapi.add_argument("path", type=Path)
    openapi.add_argument("--check", action="store_true", help="fail if the file is stale")
    openapi.set_defaults(run_command=run_openapi)
    return parser


def run_migrate(_arguments: argparse.Namespace) -> None:
    migrate_database(StorageSettings().database_path)


def run_server(arguments: argparse.Namespace) -> None:
    settings = load_settings()
    require_current_schema(settings.database_path)
    logging.basicConfig(level=logging.WARNING, format=LOG_FORMAT)
    app = create_app(settings)
    # Each full collection would otherwise stall all requests to scan the imported libraries.
    gc.collect()
    gc.freeze()
    uvicorn.run(
        app,
        host=arguments.host,
        port=arguments.port,
        log_config=None,
        # The access log would tie monitoring events to IP addresses.
        access_log=False,
        server_header=False,
        ws_max_size=MAX_OTHER_BODY_BYTES,
        timeout_graceful_shutdown=5,
    )


def run_worker(_arguments: argparse.Namespace) -> None:
    settings = load_settings()
    require_current_schema(settings.database_path)
    create_worker(settings).start(["--quiet", "worker", "--beat", "--pool=solo"])


def run_list_acts(_arguments: argparse.Namespace) -> None:
    with open_database() as database:
        for opening in list_act_openings(database):
            print(f"Act {opening.act} opens at {opening.opens_at.isoformat()}")


def run_set_act(arguments: argparse.Namespace) -> None:
    with open_database() as database:
        set_act_opening(database, arguments.act, arguments.opens_at)


def run_clear_act(arguments: argparse.Namespace) -> None:
    with open_database() as database:
        clear_act_opening(database, arguments.act)


def run_snapshot(arguments: argparse.Namespace) -> None:
    database_path = StorageSettings().database_path
    if not database_path.exists():
        sys.exit(f"The database {database_path} does not exist.")
    if arguments.output_path.exists():
        sys.exit(f"output_path {arguments.output_path} already exists.")
    with closing(Database(database_path)) as database:
        database.copy_to(arguments.output_path)


def run_openapi(arguments: argparse.Namespace) -> None:
    path: Path = arguments.path
    document = json.dumps(create_routed_app().openapi(), indent=2) + "\n"
    if not arguments.check:
        path.write_text(document, encoding="utf-8")
    elif not path.exists() or path.read_text(encoding="utf-8") != document:
        sys.exit(f"{path} is stale; run `npm run api:generate`.")


def parse_timestamp(value: str) -> datetime:
    try:
        timestamp = datetime.fromisoformat(value)
    except ValueError:
        raise argparse.ArgumentTypeError(f"{value!r} is not an ISO 8601 timestamp") from None
    return timestamp if timestamp.tzinfo else timestamp.replace(tzinfo=UTC)


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = [
            f"DAYSTONE_{str(detail['loc'][0]).upper()}: {detail['msg']}"
            for detail in error.errors()
        ]
        sys.exit("\n".join(["The settings are invalid.", *problems]))


def require_current_schema(database_path: Path) -> None:
    with closing(Database(database_path)) as database:
        if not is_schema_current(database):
            sys.exit(f"The schema of {database_path} is stale; run `daystone-server migrate`.")


@contextmanager
def open_database() -> Iterator[Database]:
    database_path = StorageSettings().database_path
    require_current_schema(database_path)
    with closing(Database(database_path)) as database:
        yield database
