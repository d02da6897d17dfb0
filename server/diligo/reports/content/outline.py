"""Turns a snapshot into a document."""

from diligo.reports.content.control import build_control_chapter
from diligo.reports.content.findings import build_analysis_chapter
from diligo.reports.content.sections import build_section_chapter
from diligo.reports.content.sources import build_sources_chapter
from diligo.reports.content.summary import build_summary_chapter
from diligo.reports.content.translations import Translator
from diligo.reports.document import Document, Fact, Text
from diligo.reports.schemas import ReportSnapshot
from diligo.schemas import Language


def build_document(snapshot: ReportSnapshot, language: Language, report_id: str) -> Document:
    translator = Translator(language)
    generated_at = translator.format_time(snapshot.generated_at)
    section_chapters = [build_section_chapter(section, translator) for section in snapshot.sections]
    analysis_chapters = [build_analysis_chapter(snapshot, translator)]
    if snapshot.ownership:
        analysis_chapters.append(build_control_chapter(snapshot.ownership, translator))
    cover_values = {
        "company.credit_code": snapshot.company.credit_code,
        "cover.generated": generated_at,
        "cover.scope": translator.join_items(chapter.title for chapter in section_chapters),
        "cover.report_id": report_id.upper(),
    }
    return Document(
        title=translator.get_text("title"),
        company_name=snapshot.company.name,
        generated_at=snapshot.generated_at,
        cover_facts=[
            Fact(translator.get_text(key), Text(value)) for key, value in cover_values.items()
        ],
        cover_note=translator.get_text("cover.note"),
        footer=translator.get_text("footer", time=generated_at),
        summary=build_summary_chapter(snapshot, translator),
        contents_title=translator.get_text("contents"),
        chapters=[
            *analysis_chapters,
            *section_chapters,
            build_sources_chapter(snapshot, translator),
        ],
    )
