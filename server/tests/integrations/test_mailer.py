from base64 import b64encode

import anyio
import pytest
from pydantic import AnyUrl, NameEmail

from crewmark.integrations import mailer
from crewmark.integrations.mailer import MailUnavailableError, SmtpMailer, is_loopback
from dev.processes import find_free_port
from tests.support.listeners import run_smtp_listener


@pytest.fixture
def smtp():
    with run_smtp_listener() as listener:
        yield listener


def send_mail(url):
    smtp_mailer = SmtpMailer(AnyUrl(url), NameEmail("Crewmark", "crewmark@example.com"))
    anyio.run(smtp_mailer.send, "ruta@example.com", "Jūsų kodas", "Įveskite 123456")


def test_lithuanian_text_arrives_as_written(smtp):
    send_mail(f"smtp://127.0.0.1:{smtp.port}")
    [message] = smtp.messages
    assert (message["To"], message["Subject"]) == ("ruta@example.com", "Jūsų kodas")
    assert message.get_content().strip() == "Įveskite 123456"


def test_percent_encoded_credentials_are_decoded(smtp):
    send_mail(f"smtp://user%40example.com:p%3Ass@127.0.0.1:{smtp.port}")
    credentials = b64encode(b"\0user@example.com\0p:ss").decode()
    assert f"AUTH PLAIN {credentials}" in smtp.commands


def test_a_remote_server_without_starttls_gets_no_password_and_no_mail(smtp, monkeypatch):
    monkeypatch.setattr(mailer, "is_loopback", lambda _: False)
    with pytest.raises(MailUnavailableError):
        send_mail(f"smtp://user:secret@127.0.0.1:{smtp.port}")
    assert {command[:4].upper() for command in smtp.commands} == {"EHLO", "QUIT"}


def test_smtps_never_falls_back_to_plain_text(smtp):
    with pytest.raises(MailUnavailableError):
        send_mail(f"smtps://127.0.0.1:{smtp.port}")
    assert smtp.messages == []


def test_a_refused_recipient_is_a_mail_error(smtp):
    smtp.replies[b"RCPT"] = b"550 No such user"
    with pytest.raises(MailUnavailableError):
        send_mail(f"smtp://127.0.0.1:{smtp.port}")


def test_a_stopped_server_is_a_mail_error():
    with pytest.raises(MailUnavailableError):
        send_mail(f"smtp://127.0.0.1:{find_free_port()}")


def test_a_silent_server_times_out(smtp, monkeypatch):
    monkeypatch.setattr(mailer, "SMTP_TIMEOUT_SECONDS", 0.05)
    smtp.is_responsive.clear()
    with pytest.raises(MailUnavailableError):
        send_mail(f"smtp://127.0.0.1:{smtp.port}")


@pytest.mark.parametrize(
    ("host", "expected"),
    [("localhost", True), ("127.0.0.1", True), ("::1", True), ("127.example.com", False)],
)
def test_only_loopback_hosts_are_exempt_from_tls(host, expected):
    assert is_loopback(host) is expected
