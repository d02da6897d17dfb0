"""Renders a document as a Word file. A chart appears as its table."""

from io import BytesIO
from typing import assert_never

import docx
from docx.document import Document as WordDocument
from docx.oxml import parse_xml
from docx.oxml.ns import nsdecls
from docx.oxml.xmlchemy import BaseOxmlElement
from docx.shared import RGBColor
from docx.text.paragraph import Paragraph as WordParagraph

from diligo.reports.document import (
    PRODUCT_NAME,
    Block,
    ChainChart,
    Document,
    FactList,
    Heading,
    ItemList,
    Paragraph,
    QuartileChart,
    RingChart,
    RiskPanel,
    Table,
    Text,
    TimelineChart,
)
from diligo.reports.word import tables
from diligo.reports.word.styles import NOTE_STYLE, apply_styles
from diligo.schemas import Language


def render_word(document: Document, language: Language) -> bytes:
    word_document = docx.Document()
    apply_styles(word_document, language)
    properties = word_document.core_properties
    properties.title = document.title
    properties.author = properties.last_modified_by = PRODUCT_NAME
    properties.created = properties.modified = document.generated_at
    properties.comments = ""
    _add_header_and_footer(word_document, document)

    _add_paragraph(word_document, Text(document.company_name), "Title")
    _add_paragraph(word_document, Text(document.title), "Subtitle")
    _add_block(word_document, FactList(document.cover_facts))
    _add_paragraph(word_document, Text(document.cover_note), NOTE_STYLE)
    for number, chapter in enumerate([document.summary, *document.chapters]):
        title = f"{number}  {chapter.title}" if number else chapter.title
        heading = _add_paragraph(word_document, Text(title), "Heading 1")
        heading.paragraph_format.page_break_before = number <= 1
        for block in chapter.blocks:
            _add_block(word_document, block)
    output = BytesIO()
    word_document.save(output)
    return output.getvalue()


def _add_header_and_footer(word_document: WordDocument, document: Document) -> None:
    section = word_document.sections[0]
    section.different_first_page_header_footer = True
    header = f"{PRODUCT_NAME}  |  {document.title}  |  {document.company_name}"
    section.header.paragraphs[0].text = tables.remove_controls(header)
    run = section.footer.paragraphs[0].add_run(f"{document.footer}  |  ")
    run.element.addnext(parse_xml(f'<w:fldSimple {nsdecls("w")} w:instr="PAGE"/>'))


def _add_block(word_document: WordDocument, block: Block) -> None:
    match block:
        case Heading():
            _add_paragraph(word_document, Text(block.text), "Heading 2")
            _add_caption(word_document, block.caption)
        case Paragraph():
            _add_paragraph(word_document, block.text, NOTE_STYLE if block.is_small else None)
        case RiskPanel():
            paragraph = _add_paragraph(word_document, block.level)
            paragraph.add_run(f"  |  {block.score_label} {block.score_text} / 100")
            _add_paragraph(word_document, Text(block.summary))
        case Table():
            _add_table(word_document, tables.build_table(block))
        case FactList():
            _add_table(word_document, tables.build_fact_table(block))
        case ItemList():
            _add_table(word_document, tables.build_item_table(block))
        case ChainChart():
            _add_caption(word_document, block.caption)
            _add_block(word_document, block.table)
        case QuartileChart():
            _add_block(word_document, block.table)
            for footnote in block.footnotes:
                _add_paragraph(word_document, Text(footnote), NOTE_STYLE)
        case RingChart() | TimelineChart():
            _add_block(word_document, block.table)
        case _:
            assert_never(block)


def _add_paragraph(
    word_document: WordDocument, text: Text, style: str | None = None
) -> WordParagraph:
    paragraph = word_document.add_paragraph(style=style)
    font = paragraph.add_run(tables.remove_controls(text.value)).font
    if text.is_bold:
        font.bold = True
    if text.tone != "default":
        font.color.rgb = RGBColor.from_string(tables.TONE_COLORS[text.tone])
    return paragraph


def _add_caption(word_document: WordDocument, caption: str) -> None:
    if caption:
        paragraph = _add_paragraph(word_document, Text(caption), NOTE_STYLE)
        paragraph.paragraph_format.keep_with_next = True


def _add_table(word_document: WordDocument, table: BaseOxmlElement) -> None:
    section_properties = word_document.element.body.sectPr
    # Word joins two tables that have no paragraph between them.
    if section_properties.getprevious().tag == table.tag:
        word_document.add_paragraph()
    section_properties.getprevious().get_or_add_pPr().keepNext_val = True
    section_properties.addprevious(table)
