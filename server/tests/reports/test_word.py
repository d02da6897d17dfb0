from datetime import timedelta
from io import BytesIO

import docx
import pytest

from diligo.reports import word_file
from diligo.reports.jobs import delete_unreferenced_report_files
from tests.factories import insert_record, insert_records


@pytest.fixture
def download_word(client):
    return lambda report_id: client.get(f"/reports/{report_id}/file", params={"format": "docx"})


@pytest.fixture
def read_word(create_report, download_word):
    def read(**fields):
        return docx.Document(BytesIO(download_word(create_report(**fields)["id"]).content))

    return read


def list_cell_texts(document):
    return [cell.text for table in document.tables for row in table.rows for cell in row.cells]


def test_the_download_is_named_and_typed_as_a_word_file(create_report, download_word):
    response = download_word(create_report()["id"])

    assert response.headers["content-type"] == word_file.WORD_MEDIA_TYPE
    assert response.headers["content-disposition"].endswith('.docx"')


@pytest.mark.parametrize(("language", "expected"), [("en", "Summary"), ("zh", "报告摘要")])
def test_chapters_use_heading_styles(read_word, language, expected):
    paragraphs = read_word(language=language).paragraphs

    assert expected in [item.text for item in paragraphs if item.style.name == "Heading 1"]


def test_record_tables_repeat_their_header(session, company, read_word):
    insert_records(session, company, "patents", 60)

    table = max(read_word().tables, key=lambda table: len(table.rows))

    assert table._tbl.xpath("./w:tr[1]/w:trPr/w:tblHeader")


@pytest.mark.parametrize("style", ["Normal", "Heading 1"])
def test_styles_name_an_east_asian_font(read_word, style):
    element = read_word().styles[style].element

    assert element.xpath("./w:rPr/w:rFonts/@w:eastAsia") == ["Microsoft YaHei"]


def test_markup_stays_text_and_control_characters_are_removed(session, company, read_word):
    insert_record(session, company, "litigation", cause="</w:t>&\x01𠮷\uffff\x0b合同")

    assert "</w:t>&𠮷\n合同" in list_cell_texts(read_word())


def test_the_file_shows_the_snapshot_and_not_later_records(
    session, company, create_report, download_word
):
    report = create_report()
    insert_record(session, company, "litigation", cause="后来的纠纷")

    document = docx.Document(BytesIO(download_word(report["id"]).content))

    assert "后来的纠纷" not in list_cell_texts(document)


def test_the_file_is_rendered_once(create_report, download_word, monkeypatch):
    report_id = create_report()["id"]
    content = download_word(report_id).content
    monkeypatch.setattr(word_file, "render_report_word", lambda *_: b"second rendering")

    assert download_word(report_id).content == content


def test_deleting_the_report_deletes_the_file(client, create_report, download_word, list_files):
    report_id = create_report()["id"]
    download_word(report_id)
    assert len(list_files()) == 2

    client.delete(f"/reports/{report_id}")

    assert list_files() == []


def test_a_deletion_during_rendering_leaves_no_file(
    client, create_report, download_word, list_files, monkeypatch
):
    report_id = create_report()["id"]
    monkeypatch.setattr(
        word_file, "render_report_word", lambda *_: client.delete(f"/reports/{report_id}").content
    )

    assert download_word(report_id).status_code == 404
    assert list_files() == []


def test_the_cleanup_keeps_the_file(context, create_report, download_word, list_files, monkeypatch):
    download_word(create_report()["id"])
    monkeypatch.setattr("diligo.file_cleanup.UNREFERENCED_FILE_RETENTION", timedelta(days=-36500))

    delete_unreferenced_report_files(context)

    assert len(list_files()) == 2


def test_an_unfinished_report_has_no_file(queued_report_id, download_word):
    assert download_word(queued_report_id).status_code == 409


def test_another_user_cannot_download_the_file(create_report, other_client):
    assert other_client.get(f"{create_report()['fileUrl']}?format=docx").status_code == 404
