"""References from the analysis to the records that support it."""

from diligo.reports.content.translations import Translator
from diligo.reports.document import Text
from diligo.reports.schemas import Citation, ReportSnapshot

MAX_TITLE_LENGTH = 40


class CitationWriter:
    def __init__(self, snapshot: ReportSnapshot, translator: Translator) -> None:
        self._translator = translator
        self._labels = {item.key: item.label for item in snapshot.cited_records}
        self._records = {
            (dimension.key, record.item_id): record
            for dimension in snapshot.cited_records
            for record in dimension.records
        }
        # A dimension with one record has no table, and so no row numbers.
        self._row_numbers = {
            (dimension.key, record.item_id): number if len(dimension.records) > 1 else None
            for section in snapshot.sections
            for dimension in section.dimensions
            for number, record in enumerate(dimension.records, start=1)
        }

    def describe_citations(self, citations: list[Citation], total_count: int) -> tuple[Text, ...]:
        """Return one line for each cited dimension. total_count includes uncited records."""
        translator = self._translator
        references: dict[str, dict[str, list[int]]] = {}
        for citation in citations:
            key = (citation.dimension, citation.item_id)
            numbers_by_title = references.setdefault(citation.dimension, {})
            numbers = numbers_by_title.setdefault(self._describe_record(key), [])
            if number := self._row_numbers.get(key):
                numbers.append(number)
        lines = [
            translator.get_text(
                "citation.dimension",
                label=translator.get_label(self._labels[key]),
                records=self._join_references(numbers_by_title),
            )
            for key, numbers_by_title in references.items()
        ]
        if lines and (count := total_count - len(citations)) > 0:
            lines[-1] = translator.get_text("citation.more", text=lines[-1], count=count)
        return tuple(Text(line, "muted") for line in lines)

    def _join_references(self, numbers_by_title: dict[str, list[int]]) -> str:
        translator = self._translator
        texts = []
        for title, numbers in sorted(numbers_by_title.items(), key=lambda item: sorted(item[1])):
            rows = translator.join_items(map(str, sorted(numbers)))
            texts.append(
                translator.get_text("citation.row", title=title, rows=rows) if rows else title
            )
        return translator.get_text("separator.clause").join(texts)

    def _describe_record(self, key: tuple[str, str]) -> str:
        """A record that no section lists is identified by its source."""
        record = self._records[key]
        title = record.title
        if len(title) > MAX_TITLE_LENGTH:
            title = f"{title[:MAX_TITLE_LENGTH]}…"
        if key not in self._row_numbers:
            return self._translator.get_text(
                "citation.unlisted", title=title, source=record.source, as_of=record.as_of
            )
        return title
