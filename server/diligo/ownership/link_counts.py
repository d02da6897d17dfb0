"""Counts the links of parties from the indexes alone, before any link is loaded."""

from collections.abc import Collection
from typing import Any

from pydantic import TypeAdapter
from sqlmodel import Session

from diligo.companies.queries import fetch_json_rows
from diligo.ownership.nodes import Node

COUNT_ROWS = TypeAdapter(list[tuple[str, int | str | None, int]])
COUNT_LINKS = """
    SELECT GROUP_CONCAT(JSON_ARRAY('{column}', {column}, link_count)) FROM (
        SELECT {column}, COUNT(*) AS link_count FROM party_links
        WHERE {column} IN %({column})s GROUP BY {column}
    ) AS counts
"""


def count_links(session: Session, nodes: Collection[Node]) -> dict[str, int]:
    """Return by node id the number of links that start or end at each of nodes.

    A person is counted by identifier. Any other party is counted by name or by credit code,
    whichever finds more links, since one link can have both.
    """
    keys = {node.id: _get_keys(node) for node in nodes}
    values: dict[str, list[Any]] = {}
    for node_keys in keys.values():
        for column, value in node_keys.items():
            if value is not None:
                values.setdefault(column, []).append(value)
    statement = " UNION ALL ".join(COUNT_LINKS.format(column=column) for column in values)
    rows = fetch_json_rows(session, COUNT_ROWS, statement, **values) if values else []
    counts = {(column, value): count for column, value, count in rows}
    link_counts = {}
    for node_id, node_keys in keys.items():
        incoming_count, *outgoing_counts = [counts.get(key, 0) for key in node_keys.items()]
        link_counts[node_id] = incoming_count + max(outgoing_counts)
    return link_counts


def _get_keys(node: Node) -> dict[str, int | str | None]:
    return {
        "company_id": node.company_id,
        "party_identifier": node.credit_code or node.identifier,
        "normalized_party_name": None if node.kind == "person" else node.normalized_name,
    }
