"""Recognizes one change of name, status, representative or capital in several dimensions.

Every decision reads only the log's committed rows, so it does not depend on how workers split them.
"""

from collections import defaultdict
from collections.abc import Collection, Sequence
from contextlib import suppress
from decimal import Decimal
from typing import Any, NamedTuple

from sqlmodel import Session, col, select

from diligo.bulk import match_ids
from diligo.companies.normalization import normalize_text
from diligo.parsing.numbers import parse_amount
from diligo.registry.models import ChangeKind, RegistryChange
from diligo.registry.options import REGISTRATION_DIMENSION, REPRESENTATIVE_DIMENSION

HISTORY_DIMENSION = "change_history"
# The fields of a registration, by a term in the wording of a change_history item.
FIELDS_BY_TERM = {
    "法定代表人": "legal_rep",
    "注册资本": "registered_capital",
    "名称": "name",
    "状态": "registration_status",
}
FIELDS_BY_FORMER_DIMENSION = {"former_names": "name", "former_legal_representatives": "legal_rep"}
RELATED_DIMENSIONS = (
    REGISTRATION_DIMENSION,
    REPRESENTATIVE_DIMENSION,
    HISTORY_DIMENSION,
    *FIELDS_BY_FORMER_DIMENSION,
)


class Transition(NamedTuple):
    """A field's normalized values. after is None when the record names only the former one."""

    before: object
    after: object

    def repeats(self, earlier: "Transition") -> bool:
        return self.before == earlier.before and self.after in (None, earlier.after)


def load_related_changes(
    session: Session, changes: Collection[RegistryChange]
) -> dict[int, list[RegistryChange]]:
    """Return by company id the logged changes that could repeat one of changes, oldest first."""
    related = defaultdict(list)
    company_ids = {item.company_id for item in changes if item.dimension in RELATED_DIMENSIONS}
    if company_ids:
        query = select(RegistryChange).where(
            match_ids(RegistryChange.company_id, company_ids),
            col(RegistryChange.dimension).in_(RELATED_DIMENSIONS),
        )
        for change in session.exec(query.order_by(col(RegistryChange.id))):
            related[change.company_id].append(change)
    return related


def merge_succession(
    change: RegistryChange, related: Sequence[RegistryChange]
) -> RegistryChange | None:
    """Restate a representative's removal and the successor's addition as one change of legal_rep.

    Return None for a change that needs no alert of its own, and any other change as it is.
    """
    if change.dimension == REGISTRATION_DIMENSION and set(change.values_after) == {"approved_on"}:
        # The date of a change that another dimension states.
        return None
    if change.dimension != REPRESENTATIVE_DIMENSION:
        return change
    if change.kind == ChangeKind.CHANGED:
        # A list that only adds details to the representative whom a registration named.
        return change if change.values_before else None
    siblings = [item for item in related if item.run_id == change.run_id]
    added = [item for item in siblings if item.kind == ChangeKind.ADDED]
    removed = [item for item in siblings if item.kind == ChangeKind.REMOVED]
    if not added or not removed or change.id not in (added[0].id, removed[0].id):
        return change
    if change.kind == ChangeKind.REMOVED:
        return None
    appointment = {"approved_on": str(change.event_date)} if change.event_date else {}
    replacements: dict[str, Any] = {
        "dimension": REGISTRATION_DIMENSION,
        "kind": ChangeKind.CHANGED,
        "values_before": {"legal_rep": removed[0].title},
        "values_after": {"legal_rep": change.title} | appointment,
    }
    return RegistryChange(**change.model_dump() | replacements)


def find_first_report_id(change: RegistryChange, related: Sequence[RegistryChange]) -> int:
    """Return the id of the first earlier change needed to report all that change does, or 0."""
    transitions = _get_transitions(merge_succession(change, related))
    if not transitions:
        return 0
    report_ids = {}
    for earlier in related:
        if earlier.id >= change.id:
            break
        for field, transition in _get_transitions(merge_succession(earlier, related)).items():
            if field in transitions and transitions[field].repeats(transition):
                # The same dimension reports a value again only if it really changed again.
                report_ids[field] = earlier.id if earlier.dimension != change.dimension else 0
            elif earlier.kind == ChangeKind.CHANGED:
                report_ids[field] = 0
    return min(report_ids.get(field, 0) for field in transitions)


def get_history_field(change: RegistryChange) -> str | None:
    """Return the registration's field that a change_history record is about."""
    if change.dimension != HISTORY_DIMENSION:
        return None
    return next((field for term, field in FIELDS_BY_TERM.items() if term in change.title), None)


def _get_transitions(change: RegistryChange | None) -> dict[str, Transition]:
    if change is None or change.kind == ChangeKind.REMOVED:
        return {}
    values = change.values_after
    if change.dimension == REGISTRATION_DIMENSION:
        return {
            field: _build_transition(field, change.values_before.get(field), value)
            for field, value in values.items()
            if field != "approved_on"
        }
    if change.kind != ChangeKind.ADDED:
        return {}
    if field := FIELDS_BY_FORMER_DIMENSION.get(change.dimension):
        return {field: _build_transition(field, change.title, None)}
    if field := get_history_field(change):
        before, after = values.get("value_before"), values.get("value_after")
        return {field: _build_transition(field, before, after)}
    return {}


def _build_transition(field: str, before: Any, after: Any) -> Transition:
    return Transition(_normalize_value(field, before), _normalize_value(field, after))


def _normalize_value(field: str, value: Any) -> object:
    if value is None:
        return None
    if isinstance(value, dict):
        return Decimal(value["amount"]), value["currency"]
    if field == "registered_capital":
        with suppress(ValueError):
            return tuple(parse_amount(value))
    return normalize_text(value)
