"""What a derived dimension lists. Only the entries that are shown become records."""

from collections.abc import Callable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any, Generic, NamedTuple, TypeVar

from diligo.companies.schemas import Coverage
from diligo.ownership.nodes import Edge

ItemT = TypeVar("ItemT")


class Entry(NamedTuple):
    # Identifies the entry within its dimension, across requests.
    identity: tuple[str, ...]
    # By field key. A Node becomes a name and a link, a Decimal a percentage, and None is omitted.
    values: Mapping[str, object]
    source_id: int
    as_of: date
    # The company whose registration supplies the status, capital, representative and founding date.
    company_id: int | None = None
    # The shareholder record that supplies the subscribed capital.
    holding_record_id: int | None = None


@dataclass
class LazyEntries(Generic[ItemT]):
    """One entry for each of items, built only when a slice includes it."""

    items: Sequence[ItemT]
    build_entry: Callable[[ItemT], Entry]

    def __len__(self) -> int:
        return len(self.items)

    def __getitem__(self, indexes: slice) -> list[Entry]:
        return list(map(self.build_entry, self.items[indexes]))

    def __iter__(self) -> Iterator[Entry]:
        return map(self.build_entry, self.items)


class Derivation(NamedTuple):
    entries: list[Entry] | LazyEntries[Any]
    coverage: list[Coverage]
    is_truncated: bool = False
    is_undetermined: bool = False


def build_edge_entry(
    edge: Edge, identity: tuple[str, ...], company_id: int | None = None, **values: object
) -> Entry:
    """Return an entry that cites the source of edge."""
    return Entry(identity, values, edge.source_id, edge.as_of, company_id, edge.record_id)
