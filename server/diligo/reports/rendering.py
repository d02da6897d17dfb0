"""The functions that run in the process pool."""

from diligo.companies.catalogue import get_catalogue
from diligo.reports.content.outline import build_document
from diligo.reports.content.translations import load_texts
from diligo.reports.pdf.renderer import render_pdf
from diligo.reports.pdf.typography import register_fonts
from diligo.reports.schemas import ReportSnapshot
from diligo.reports.word.renderer import render_word
from diligo.schemas import Language


def warm_up_renderer() -> None:
    register_fonts()
    load_texts()
    get_catalogue()


def render_report_pdf(snapshot_json: str, language: Language, report_id: str) -> bytes:
    snapshot = ReportSnapshot.model_validate_json(snapshot_json)
    return render_pdf(build_document(snapshot, language, report_id))


def render_report_word(snapshot_json: str, language: Language, report_id: str) -> bytes:
    snapshot = ReportSnapshot.model_validate_json(snapshot_json)
    return render_word(build_document(snapshot, language, report_id), language)
