import smtplib
import ssl
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from ipaddress import ip_address
from typing import Protocol
from urllib.parse import unquote

import structlog
from anyio import CapacityLimiter, to_thread
from pydantic import AnyUrl, NameEmail

from crewmark.errors import UnavailableError

# Shorter than the app's request timeout, so the app receives the refusal.
SMTP_TIMEOUT_SECONDS = 10
MAX_SMTP_CONNECTIONS = 20

logger = structlog.get_logger()


class MailUnavailableError(UnavailableError):
    def __init__(self) -> None:
        super().__init__("mail_unavailable", "The SMTP server did not accept the message.")


class Mailer(Protocol):
    async def send(self, recipient: str, subject: str, text: str) -> None:
        """Send a plain-text email, or raise MailUnavailableError."""


def is_loopback(host: str) -> bool:
    try:
        return ip_address(host).is_loopback
    except ValueError:
        return host == "localhost"


class SmtpMailer:
    def __init__(self, url: AnyUrl, sender: NameEmail) -> None:
        self._url = url
        self._host = str(url.host).strip("[]")
        self._sender = Address(sender.name, addr_spec=sender.email)
        self._limiter = CapacityLimiter(MAX_SMTP_CONNECTIONS)

    async def send(self, recipient: str, subject: str, text: str) -> None:
        message = EmailMessage()
        message["From"] = self._sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self._sender.domain)
        message.set_content(text, cte="quoted-printable")
        try:
            await to_thread.run_sync(self._send_message, message, limiter=self._limiter)
        except OSError as error:  # The base class of SMTP, TLS and socket errors.
            logger.warning("mail_failed", error=type(error).__name__)
            raise MailUnavailableError from error

    def _send_message(self, message: EmailMessage) -> None:
        with self._connect() as connection:
            if self._url.scheme == "smtp" and not is_loopback(self._host):
                connection.starttls(context=ssl.create_default_context())
            if self._url.username:
                connection.login(unquote(self._url.username), unquote(self._url.password or ""))
            connection.send_message(message)

    def _connect(self) -> smtplib.SMTP:
        if self._url.scheme == "smtps":
            return smtplib.SMTP_SSL(
                self._host,
                self._url.port or 465,
                timeout=SMTP_TIMEOUT_SECONDS,
                context=ssl.create_default_context(),
            )
        return smtplib.SMTP(self._host, self._url.port or 587, timeout=SMTP_TIMEOUT_SECONDS)
