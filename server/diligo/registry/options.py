"""The options of an import run."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from pathlib import Path

from diligo.companies.catalogue import Dimension, get_catalogue
from diligo.registry.errors import ImportRefusedError

DEFAULT_SOURCE = "Manual import"
MAX_SOURCE_LENGTH = 100

REGISTRATION_DIMENSION = "business_registration"
REPRESENTATIVE_DIMENSION = "legal_representative"


@dataclass(frozen=True, kw_only=True)
class ImportOptions:
    source: str = DEFAULT_SOURCE
    # None stands for the file's modification date, or today for in-memory rows.
    as_of: date | None = None
    # None lets the header decide.
    dimension: str | None = None
    mapping_path: Path | None = None
    snapshot: bool = False
    allow_removals: bool = False
    complete_list: bool = False
    # The credit codes of companies that the source checked, with or without a result.
    covered_companies: Sequence[str] = ()
    dry_run: bool = False

    @property
    def states_coverage(self) -> bool:
        return self.complete_list or bool(self.covered_companies)

    def validate(self, today: date) -> None:
        if not 0 < len(self.source.strip()) <= MAX_SOURCE_LENGTH:
            raise ImportRefusedError(f"--source must have 1 to {MAX_SOURCE_LENGTH} characters")
        if self.states_coverage and self.as_of is None:
            raise ImportRefusedError("--complete-list and --covered-companies require --as-of")
        if self.as_of and self.as_of > today:
            raise ImportRefusedError(f"--as-of {self.as_of} is later than today, {today}")
        if self.dimension and self.dimension not in get_imported_dimensions():
            raise ImportRefusedError(f"--dimension {self.dimension} is not an imported dimension")


def get_imported_dimensions() -> dict[str, Dimension]:
    return {key: entry for key, entry in get_catalogue().items() if entry.origin == "imported"}
