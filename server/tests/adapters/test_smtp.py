import socket
import ssl
from dataclasses import replace

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from diligo.adapters.mail import Attachment, Mail, MailError
from diligo.adapters.smtp import SmtpMailSender, create_mime_message
from tests.local_servers import run_smtp_server

MAIL = Mail(
    "officer@example.com",
    "尽调报告",
    "报告见附件。",
    (Attachment("报告.pdf", "application/pdf", b"%PDF-\xff"),),
)
TLS_OPTION_NAMES = {"tls": "ssl_context", "starttls": "tls_context"}


@pytest.fixture(scope="module")
def authority():
    return trustme.CA()


@pytest.fixture
def ca_file(authority):
    with authority.cert_pem.tempfile() as path:
        yield path


@pytest.fixture
def send_mail(settings):
    def send(port, security="none", **overrides):
        update = {"smtp_port": port, "smtp_security": security, **overrides}
        SmtpMailSender(settings.model_copy(update=update)).send(MAIL)

    return send


def run_tls_server(authority, security, host="127.0.0.1", **options):
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(host).configure_cert(tls_context)
    return run_smtp_server(**{TLS_OPTION_NAMES[security]: tls_context}, **options)


def test_chinese_message_and_attachment_arrive_intact(send_mail):
    with run_smtp_server() as inbox:
        send_mail(inbox.port)

    [message] = inbox.messages
    [attachment] = message.iter_attachments()
    assert (message["To"], message["Subject"]) == (MAIL.recipient, MAIL.subject)
    assert message.get_body().get_content().strip() == MAIL.text
    assert (attachment.get_filename(), attachment.get_content()) == ("报告.pdf", b"%PDF-\xff")


@pytest.mark.parametrize("security", TLS_OPTION_NAMES)
def test_trusted_certificate_is_accepted(send_mail, authority, ca_file, security):
    with run_tls_server(authority, security) as inbox:
        send_mail(inbox.port, security, smtp_ca_file=ca_file)

    assert len(inbox.messages) == 1


@pytest.mark.parametrize("security", TLS_OPTION_NAMES)
def test_untrusted_certificate_is_refused(send_mail, authority, security):
    with (
        run_tls_server(authority, security) as inbox,
        pytest.raises(MailError, match="CERTIFICATE"),
    ):
        send_mail(inbox.port, security)


def test_certificate_of_another_host_is_refused(send_mail, authority, ca_file):
    with (
        run_tls_server(authority, "starttls", "mail.example.com") as inbox,
        pytest.raises(MailError, match="mismatch"),
    ):
        send_mail(inbox.port, "starttls", smtp_ca_file=ca_file)


def test_starttls_does_not_fall_back_to_plain_text(send_mail):
    with run_smtp_server() as inbox, pytest.raises(MailError, match="STARTTLS"):
        send_mail(inbox.port, "starttls")


def test_credentials_are_sent(send_mail, authority, ca_file):
    logins = []

    def authenticate(_server, _session, _envelope, _mechanism, credentials):
        logins.append(tuple(credentials))
        return AuthResult(success=True)

    with run_tls_server(authority, "starttls", authenticator=authenticate) as inbox:
        send_mail(
            inbox.port,
            "starttls",
            smtp_ca_file=ca_file,
            smtp_username="diligo",
            smtp_password=SecretStr("secret"),
        )

    assert logins == [(b"diligo", b"secret")]


def test_refusal_is_reported_without_the_address(send_mail):
    with run_smtp_server() as inbox:
        inbox.is_refusing = True
        with pytest.raises(MailError, match=r"^SMTPRecipientsRefused: reply code 550$"):
            send_mail(inbox.port)


def test_silent_server_times_out(send_mail):
    with (
        socket.create_server(("127.0.0.1", 0)) as listener,
        pytest.raises(MailError, match="timed out"),
    ):
        send_mail(listener.getsockname()[1], smtp_timeout_seconds=0.1)


def test_line_break_in_the_subject_adds_no_header(settings):
    mail = replace(MAIL, subject="Report\r\nBcc: other@example.com")

    assert (
        create_mime_message(mail, settings.mail_from)["Subject"] == "Report Bcc: other@example.com"
    )
