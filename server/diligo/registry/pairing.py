"""Rows that share an identity: which are one record, and which stored record each one updates."""

from collections.abc import Sequence
from itertools import product

from diligo.registry.fingerprints import compute_fingerprint, find_conflicts
from diligo.registry.rows import ParsedRow
from diligo.registry.state import RecordState


def combine_rows(rows: Sequence[ParsedRow]) -> list[ParsedRow]:
    """Combine rows that agree wherever both have a value. The input's order does not matter."""
    if len(rows) == 1:
        return list(rows)
    combined_rows: list[ParsedRow] = []
    for row in sorted(rows, key=lambda row: (-len(row.payload), row.fingerprint)):
        for index, other in enumerate(combined_rows):
            if not find_conflicts(other.get_values(), row.get_values()):
                payload = row.payload | other.payload
                combined_rows[index] = other._replace(
                    payload=payload,
                    fingerprint=compute_fingerprint(payload),
                    attributes=row.attributes | other.attributes,
                )
                break
        else:
            combined_rows.append(row)
    return combined_rows


def pair_rows(
    rows: Sequence[ParsedRow], records: Sequence[RecordState]
) -> list[tuple[ParsedRow, RecordState | None]]:
    """Pair each row with a different record, most similar first. A surplus row gets None."""
    if len(rows) == 1 and len(records) <= 1:
        return [(rows[0], records[0] if records else None)]
    candidates = sorted(
        (_measure_distance(row, record), row_index, record_index)
        for (row_index, row), (record_index, record) in product(enumerate(rows), enumerate(records))
    )
    paired_records: dict[int, RecordState] = {}
    used_record_indexes = set()
    for _, row_index, record_index in candidates:
        if row_index not in paired_records and record_index not in used_record_indexes:
            paired_records[row_index] = records[record_index]
            used_record_indexes.add(record_index)
    return [(row, paired_records.get(row_index)) for row_index, row in enumerate(rows)]


def _measure_distance(row: ParsedRow, record: RecordState) -> tuple[int, int, bool, str]:
    payload = record.row["payload"]
    return (
        len(find_conflicts(row.payload, payload)),
        len(row.payload.keys() ^ payload.keys()),
        record.row["removed_at"] is not None,
        record.row["item_id"],
    )
