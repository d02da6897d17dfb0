"""A company's name reaches the cover, the page headers, the files' metadata and the e-mail."""

from email import message_from_bytes, policy
from io import BytesIO

import docx
import pypdfium2
import pytest

from diligo.adapters.smtp import create_mime_message
from tests.factories import insert_company

MARKUP = "=1+1 <b>{0}</b> & </w:t>"


@pytest.fixture
def company(session):
    return insert_company(session, name=f"{MARKUP}\r\nBcc: x@example.com")


def test_name_stays_text_in_the_pdf(client, create_report):
    with pypdfium2.PdfDocument(client.get(create_report()["fileUrl"]).content) as pdf:
        cover_text = " ".join(pdf[0].get_textpage().get_text_range().split())

    assert MARKUP in cover_text


def test_name_stays_text_in_the_word_file(client, create_report):
    response = client.get(create_report()["fileUrl"], params={"format": "docx"})

    paragraphs = docx.Document(BytesIO(response.content)).paragraphs
    assert any(MARKUP in paragraph.text for paragraph in paragraphs)


def test_name_adds_no_mail_header(adapters, settings, create_report):
    create_report()

    [mail] = adapters.mail.messages
    content = create_mime_message(mail, settings.mail_from).as_bytes()
    message = message_from_bytes(content, policy=policy.default)
    assert message["Bcc"] is None
    assert f"{MARKUP} Bcc: x@example.com" in message["Subject"]
