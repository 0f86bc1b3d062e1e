from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator

MAX_EMAIL_LENGTH = 254


def normalize_email(email: str) -> str:
    """Return `email` in lowercase ASCII without surrounding spaces, or raise ValueError."""
    address = email.strip()
    if len(address) > MAX_EMAIL_LENGTH:
        raise ValueError(f"email is longer than {MAX_EMAIL_LENGTH} characters")
    # The email package decodes an RFC 2047 encoded word in a To header into another address.
    if "=?" in address:
        raise ValueError("email contains an encoded word")
    validated = validate_email(address, check_deliverability=False, allow_smtputf8=False)
    return f"{validated.local_part}@{validated.ascii_domain}".lower()


EmailAddress = Annotated[str, AfterValidator(normalize_email)]
