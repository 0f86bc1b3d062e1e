"""Account deletion in a browser, for players who no longer have the app."""

from collections.abc import Callable
from typing import Annotated, Literal

from fastapi import APIRouter, Form
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from daystone_server.accounts.email_address import normalize_email
from daystone_server.accounts.service import delete_user, find_user
from daystone_server.auth.codes import consume_code, send_code
from daystone_server.auth.schemas import normalize_code
from daystone_server.backups.schemas import AccountDeletedEvent
from daystone_server.context import AppContext, Context, Language
from daystone_server.errors import ApiError, ErrorCode
from daystone_server.localization import load_texts
from daystone_server.rate_limits.clients import ClientKey

FormStep = Literal["email", "code", "deleted", "no_account"]

SECURITY_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
    ),
}

router = APIRouter(tags=["account"])
templates = Environment(
    loader=PackageLoader("daystone_server.accounts"), autoescape=True, undefined=StrictUndefined
)


@router.get("/account/delete")
async def show_deletion_form(language: Language) -> HTMLResponse:
    return render_form(language, "email")


@router.post("/account/delete")
async def submit_deletion_form(
    context: Context,
    client_key: ClientKey,
    language: Language,
    email: Annotated[str, Form()] = "",
    code: Annotated[str, Form()] = "",
) -> HTMLResponse:
    """Send a code to `email`, or with `code`, delete the account."""
    try:
        address = normalize_field(normalize_email, email, ErrorCode.INVALID_EMAIL)
        if not code:
            await send_code(context, client_key, address, language, "deletionMail")
            return render_form(language, "code", address)
        digits = normalize_field(normalize_code, code, ErrorCode.WRONG_CODE)
        user_id = await run_in_threadpool(delete_user_by_code, context, client_key, address, digits)
    except ApiError as error:
        step: FormStep = "code" if error.code is ErrorCode.WRONG_CODE else "email"
        return render_form(language, step, email, error)

    if user_id is None:
        return render_form(language, "no_account")
    context.event_hub.publish_to_user(user_id, AccountDeletedEvent())
    return render_form(language, "deleted")


def normalize_field(normalize: Callable[[str], str], value: str, error_code: ErrorCode) -> str:
    try:
        return normalize(value)
    except ValueError:
        raise ApiError(error_code) from None


def delete_user_by_code(context: AppContext, client_key: str, email: str, code: str) -> str | None:
    """Return the deleted user's id, or None if `email` has no account."""
    consume_code(context, client_key, email, code)
    with context.database.read() as transaction:
        user = find_user(transaction, email)
    if user is None:
        return None
    delete_user(context, user.id)
    return user.id


def render_form(
    language: str, step: FormStep, email: str = "", error: ApiError | None = None
) -> HTMLResponse:
    texts = load_texts(language)
    html = templates.get_template("deletion_form.html").render(
        language=language,
        texts=texts["deletionForm"],
        step=step,
        email=email,
        error_text=texts["errors"][error.code] if error else None,
    )
    if error is None:
        return HTMLResponse(html, headers=SECURITY_HEADERS)
    return HTMLResponse(html, error.status_code, {**SECURITY_HEADERS, **(error.headers or {})})
