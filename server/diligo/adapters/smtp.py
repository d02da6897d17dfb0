"""E-mail through the operator's SMTP server."""

import smtplib
import ssl
from contextlib import closing, suppress
from email.headerregistry import Address
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import formatdate, make_msgid

from email_validator import EmailNotValidError, validate_email

from diligo.adapters.mail import Mail, MailError
from diligo.settings import Settings

# A 7-bit body passes through servers without 8BITMIME.
MESSAGE_POLICY = SMTP.clone(cte_type="7bit")


class SmtpMailSender:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        # smtplib's own default context accepts any certificate.
        self._tls_context = ssl.create_default_context(cafile=settings.smtp_ca_file)

    def send(self, mail: Mail) -> None:
        settings = self._settings
        try:
            message = create_mime_message(mail, settings.mail_from)
            with closing(self._connect()) as connection:
                if settings.smtp_security == "starttls":
                    connection.starttls(context=self._tls_context)
                if settings.smtp_username and settings.smtp_password:
                    password = settings.smtp_password.get_secret_value()
                    connection.login(settings.smtp_username, password)
                connection.send_message(message)
                # The message is accepted by now, whatever the reply to QUIT is.
                with suppress(OSError):
                    connection.quit()
        except (OSError, EmailNotValidError, UnicodeError) as error:
            raise MailError(_describe_error(error)) from None

    def _connect(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        timeout = self._settings.smtp_timeout_seconds
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=timeout, context=self._tls_context)
        return smtplib.SMTP(host, port, timeout=timeout)


def create_mime_message(mail: Mail, mail_from: str) -> EmailMessage:
    recipient = validate_email(mail.recipient, check_deliverability=False)
    message = EmailMessage(MESSAGE_POLICY)
    message["From"] = mail_from
    message["To"] = Address(username=recipient.local_part, domain=recipient.ascii_domain)
    # A subject can hold registry text, and a header cannot hold a line break.
    message["Subject"] = " ".join(mail.subject.split())
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(mail.text)
    for attachment in mail.attachments:
        maintype, subtype = attachment.media_type.split("/")
        message.add_attachment(
            attachment.content, maintype=maintype, subtype=subtype, filename=attachment.filename
        )
    return message


def _describe_error(error: Exception) -> str:
    """Leave out the server's reply text, which often repeats the recipient's address."""
    name = type(error).__name__
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        [(reply_code, _text)] = error.recipients.values()
        return f"{name}: reply code {reply_code}"
    if isinstance(error, smtplib.SMTPResponseException):
        return f"{name}: reply code {error.smtp_code}"
    return f"{name}: {error}" if isinstance(error, OSError) else name
