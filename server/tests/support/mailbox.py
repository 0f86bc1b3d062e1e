import asyncio
import re
from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.smtp import SMTP, Envelope, Session


class Mailbox:
    """An aiosmtpd handler that keeps the messages it accepts."""

    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []
        self.is_refusing = False
        self.delay_seconds = 0.0

    def get_last_code(self) -> str:
        match = re.search(r"\d{6}", self.messages[-1]["Subject"])
        assert match is not None
        return match[0]

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:
        await asyncio.sleep(self.delay_seconds)
        if self.is_refusing:
            return f"550 Mailbox {envelope.rcpt_tos[0]} is unavailable"
        assert isinstance(envelope.content, bytes)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"
