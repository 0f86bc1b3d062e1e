import asyncio
import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Literal

import aiosmtplib
from jinja2 import Environment, PackageLoader, StrictUndefined

from daystone_server.errors import ApiError, ErrorCode
from daystone_server.localization import load_texts
from daystone_server.settings import Settings

MailKind = Literal["signInMail", "deletionMail"]

logger = logging.getLogger(__name__)
templates = Environment(
    loader=PackageLoader("daystone_server.auth"), autoescape=True, undefined=StrictUndefined
)


async def send_code_mail(
    settings: Settings, email: str, code: str, language: str, mail_kind: MailKind
) -> None:
    """Deliver the mail to the SMTP server, or raise MAIL_UNAVAILABLE."""
    message = create_code_mail(settings.mail_sender, email, code, language, mail_kind)
    password = settings.smtp_password
    try:
        # aiosmtplib's own timeout applies to each command, not to the whole exchange.
        async with asyncio.timeout(settings.smtp_timeout_seconds):
            await aiosmtplib.send(
                message,
                recipients=[email],
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=settings.smtp_timeout_seconds,
            )
    except (aiosmtplib.SMTPException, OSError) as error:
        # Only the type is logged, because an SMTP error message can contain the recipient.
        logger.warning("Sending a code failed with %s.", type(error).__name__)
        raise ApiError(ErrorCode.MAIL_UNAVAILABLE) from None


def create_code_mail(
    sender: str, recipient: str, code: str, language: str, mail_kind: MailKind
) -> EmailMessage:
    texts = load_texts(language)[mail_kind]
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = texts["subject"].format(code=code)
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    text = f"{texts['instruction']}\n\n{code}\n\n{texts['footer']}\n"
    html = templates.get_template("code_mail.html").render(
        language=language, texts=texts, code=code
    )
    message.set_content(text, cte="quoted-printable")
    message.add_alternative(html, subtype="html", cte="quoted-printable")
    return message
