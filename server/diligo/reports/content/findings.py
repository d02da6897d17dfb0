"""The analysis chapter: findings, questions, changes since the last report and the timeline."""

from diligo.adapters.clock import get_calendar_date
from diligo.reports.content.citations import CitationWriter
from diligo.reports.content.timeline import build_timeline_blocks
from diligo.reports.content.translations import Translator
from diligo.reports.document import (
    Block,
    Chapter,
    Column,
    Heading,
    ItemList,
    ListItem,
    Paragraph,
    Row,
    Table,
    Text,
)
from diligo.reports.schemas import ReportComparison, ReportSnapshot


def build_analysis_chapter(snapshot: ReportSnapshot, translator: Translator) -> Chapter:
    citations = CitationWriter(snapshot, translator)
    blocks = _build_findings(snapshot, citations, translator)
    if snapshot.questions:
        blocks += _build_questions(snapshot, translator)
    if snapshot.comparison:
        blocks += _build_comparison(snapshot.comparison, citations, translator)
    if snapshot.timeline:
        blocks += build_timeline_blocks(snapshot.timeline, translator)
    return Chapter(translator.get_text("analysis.title"), blocks)


def _build_findings(
    snapshot: ReportSnapshot, citations: CitationWriter, translator: Translator
) -> list[Block]:
    title = translator.get_text("findings.title")
    heading = Heading(title, translator.get_text("findings.caption"), is_in_contents=True)
    if not snapshot.findings:
        return [heading, Paragraph(Text(translator.get_text("findings.none")))]
    items = [
        ListItem(
            str(number),
            Text(translator.get_label(finding.title), is_bold=True),
            translator.describe_severity(finding.severity),
            (
                Text(translator.get_label(finding.text)),
                *citations.describe_citations(finding.citations, finding.record_count),
            ),
        )
        for number, finding in enumerate(snapshot.findings, start=1)
    ]
    return [heading, ItemList(items)]


def _build_questions(snapshot: ReportSnapshot, translator: Translator) -> list[Block]:
    finding_numbers = {item.key: number for number, item in enumerate(snapshot.findings, start=1)}
    items = []
    for number, question in enumerate(snapshot.questions, start=1):
        tag = None
        if finding_number := finding_numbers.get(question.finding_key):
            tag = Text(translator.get_text("questions.finding", number=finding_number), "muted")
        items.append(ListItem(str(number), Text(translator.get_label(question.text)), tag))
    return [Heading(translator.get_text("questions.title"), is_in_contents=True), ItemList(items)]


def _build_comparison(
    comparison: ReportComparison, citations: CitationWriter, translator: Translator
) -> list[Block]:
    previous_date = get_calendar_date(comparison.previous_generated_at)
    caption = translator.get_text("comparison.caption", date=previous_date)
    blocks: list[Block] = [
        Heading(translator.get_text("comparison.title"), caption, is_in_contents=True),
        Paragraph(Text(translator.get_label(comparison.summary))),
    ]
    if comparison.facts:
        keys = ("item", "before", "after")
        rows = [
            Row(
                [Text(translator.get_label(text)) for text in (fact.label, fact.before, fact.after)]
            )
            for fact in comparison.facts
        ]
        blocks.append(
            Table([Column(translator.get_text(f"comparison.{key}")) for key in keys], rows)
        )
    items = [
        ListItem(
            str(number),
            Text(
                translator.get_text(
                    "labelled_value",
                    label=translator.get_label(change.label),
                    value=translator.get_label(change.text),
                )
            ),
            notes=citations.describe_citations(
                change.citations, change.added_count + change.changed_count
            ),
        )
        for number, change in enumerate(comparison.dimensions, start=1)
    ]
    return [*blocks, ItemList(items)] if items else blocks
