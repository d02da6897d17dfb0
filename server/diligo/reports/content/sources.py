"""The last chapter: sources, what was not checked, and the method."""

from diligo.companies.catalogue import Tab
from diligo.reports.content.translations import Translator
from diligo.reports.document import (
    Block,
    Chapter,
    Column,
    Fact,
    FactList,
    Heading,
    Paragraph,
    Row,
    Table,
    Text,
)
from diligo.reports.schemas import ReportSnapshot, ReportSource


def build_sources_chapter(snapshot: ReportSnapshot, translator: Translator) -> Chapter:
    def create_heading(key: str) -> Heading:
        return Heading(translator.get_text(key), is_in_contents=True)

    def create_paragraph(key: str, **values: object) -> Paragraph:
        return Paragraph(Text(translator.get_text(key, **values)))

    blocks: list[Block] = [
        create_heading("sources.heading"),
        _build_sources_table(snapshot.sources, translator),
        create_heading("gaps.unchecked"),
    ]
    if unchecked_facts := _list_gaps(snapshot, "unchecked", translator):
        blocks += [create_paragraph("gaps.unchecked_note"), FactList(unchecked_facts)]
    else:
        blocks.append(create_paragraph("gaps.none"))

    included_groups = {section.group for section in snapshot.sections}
    if omitted_groups := [group for group in Tab if group not in included_groups]:
        names = (translator.get_text(f"group.{group}") for group in omitted_groups)
        blocks.append(create_paragraph("gaps.omitted_groups", groups=translator.join_items(names)))

    if stale_facts := _list_gaps(snapshot, "stale", translator):
        blocks += [
            create_heading("gaps.stale"),
            create_paragraph("gaps.stale_note"),
            FactList(stale_facts),
        ]

    blocks.append(create_heading("method.title"))
    blocks += [
        create_paragraph(f"method.{key}") for key in ("score", "level", "ownership", "records")
    ]
    return Chapter(translator.get_text("sources.title"), blocks)


def _build_sources_table(sources: list[ReportSource], translator: Translator) -> Table:
    columns = [
        Column(translator.get_text("sources.name")),
        Column(translator.get_text("sources.as_of")),
        Column(translator.get_text("sources.dimension_count"), is_numeric=True),
    ]
    rows = []
    for source in sources:
        as_of = str(source.latest_as_of)
        if source.earliest_as_of != source.latest_as_of:
            as_of = translator.get_text("date_range", start=source.earliest_as_of, end=as_of)
        rows.append(Row([Text(source.name), Text(as_of), Text(str(source.dimension_count))]))
    return Table(columns, rows)


def _list_gaps(snapshot: ReportSnapshot, state: str, translator: Translator) -> list[Fact]:
    labels_by_group: dict[Tab, list[str]] = {}
    for gap in snapshot.coverage_gaps:
        if gap.state == state:
            labels_by_group.setdefault(gap.group, []).append(translator.get_label(gap.label))
    return [
        Fact(translator.get_text(f"group.{group}"), Text(translator.join_items(labels)))
        for group, labels in labels_by_group.items()
    ]
