"""What a run did with each row."""

from collections import Counter
from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum
from typing import NamedTuple

SAMPLE_SIZE = 5


class Outcome(StrEnum):
    """Each input row has exactly one outcome."""

    ADDED = "added"
    CHANGED = "changed"
    UNCHANGED = "unchanged"
    DUPLICATE = "duplicate"
    OUTDATED = "outdated"
    PENDING = "pending"
    REJECTED = "rejected"
    SKIPPED = "skipped"


class Origin(NamedTuple):
    sheet_name: str
    line_number: int
    cells: list[str]

    def __str__(self) -> str:
        return f"{self.sheet_name}:{self.line_number}"


@dataclass(frozen=True)
class ImportListener:
    """Callbacks for a rejected row with its reason, and for a phase's number of finished rows."""

    on_reject: Callable[[Origin, str], None] = lambda origin, reason: None
    on_progress: Callable[[str, int], None] = lambda phase, row_count: None


@dataclass
class ImportSummary:
    dimension: str
    source: str
    as_of: date
    listener: ImportListener = field(default_factory=ImportListener, repr=False)
    # None for a run that is never treated as a repeat.
    input_digest: str | None = None
    row_count: int = 0
    outcomes: Counter[Outcome] = field(default_factory=Counter)
    removed_count: int = 0
    # Pending rows of earlier runs that found their company.
    attached_count: int = 0
    file_names: list[str] = field(default_factory=list)
    unknown_headers: list[str] = field(default_factory=list)
    rejects_sample: list[str] = field(default_factory=list)
    warning_counts: Counter[str] = field(default_factory=Counter)
    warning_examples: dict[str, str] = field(default_factory=dict)

    @property
    def rejected_count(self) -> int:
        return self.outcomes[Outcome.REJECTED]

    def reject_row(self, origin: Origin, reason: str) -> None:
        self.outcomes[Outcome.REJECTED] += 1
        if len(self.rejects_sample) < SAMPLE_SIZE:
            self.rejects_sample.append(f"{origin}: {reason}")
        self.listener.on_reject(origin, reason)

    def skip_row(self) -> None:
        """Count a row that a mapping's filter leaves out."""
        self.row_count += 1
        self.outcomes[Outcome.SKIPPED] += 1

    def add_warning(self, message: str, example: object = "") -> None:
        self.warning_counts[message] += 1
        self.warning_examples.setdefault(message, str(example))

    def get_counts(self) -> dict[str, int]:
        outcomes = {outcome.value: self.outcomes[outcome] for outcome in Outcome}
        totals = {"removed": self.removed_count, "attached": self.attached_count}
        return {"rows": self.row_count} | outcomes | totals

    def format_text(self) -> str:
        outcomes = ", ".join(f"{self.outcomes[outcome]} {outcome}" for outcome in Outcome)
        lines = [
            f"{self.row_count} rows: {outcomes}",
            f"{self.removed_count} records removed, {self.attached_count} pending rows attached",
        ]
        if self.file_names:
            lines.append(f"Read from: {', '.join(self.file_names)}")
        if self.unknown_headers:
            lines.append(f"Columns not imported: {', '.join(self.unknown_headers)}")
        for message, count in self.warning_counts.items():
            example = self.warning_examples[message]
            lines.append(f"Warning: {message}" + f" ({count}, first {example})" * bool(example))
        lines += [f"Rejected: {reject}" for reject in self.rejects_sample]
        heading = f'{self.dimension} from "{self.source}" as of {self.as_of}'
        return "\n  ".join([heading, *lines])
