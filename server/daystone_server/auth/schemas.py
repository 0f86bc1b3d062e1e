import re
from typing import Annotated

from pydantic import AfterValidator

from daystone_server.accounts.email_address import EmailAddress
from daystone_server.schemas import ApiModel


def normalize_code(code: str) -> str:
    """Return `code` without whitespace, or raise ValueError."""
    digits = "".join(code.split())
    if not re.fullmatch(r"[0-9]{6}", digits):
        raise ValueError("code must have six digits")
    return digits


class CodeRequest(ApiModel):
    email: EmailAddress


class CodeVerification(ApiModel):
    email: EmailAddress
    code: Annotated[str, AfterValidator(normalize_code)]


class AccountDetails(ApiModel):
    id: str
    email: str | None


class AuthSession(ApiModel):
    token: str
    account: AccountDetails
