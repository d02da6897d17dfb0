"""Turns a logged change into what an alert shows."""

from datetime import date, timedelta

from diligo.adapters.clock import get_calendar_date
from diligo.companies.catalogue import Dimension, FieldType, Severity, Tab, get_catalogue
from diligo.companies.models import CompanyRole, RemovalReason
from diligo.companies.record_rules import get_resolution_date
from diligo.companies.records import get_displayed_reason
from diligo.monitoring.repeats import get_history_field
from diligo.monitoring.schemas import AlertContent, AlertTarget, ValueChange
from diligo.monitoring.sentences import compose_sentence, format_value, join_clauses, shorten_value
from diligo.registry.changes import is_adverse_status
from diligo.registry.models import ChangeKind, RegistryChange
from diligo.registry.options import REGISTRATION_DIMENSION, REPRESENTATIVE_DIMENSION
from diligo.schemas import LocalizedText

HISTORICAL_AGE = timedelta(days=180)
MAX_SUMMARIZED_FIELD_COUNT = 3
# A sentence names these fields first, in this order.
LEADING_FIELDS = ("registration_status", "name", "legal_rep", "registered_capital", "share_ratio")


def describe_change(change: RegistryChange, role: CompanyRole) -> AlertContent:
    """role is the company's side in the changed record."""
    dimension = get_catalogue()[change.dimension]
    reason = get_displayed_reason(dimension, change.removal_reason)
    value_changes = _list_value_changes(dimension, change)
    values: dict[str, object] = {
        key: shorten_value(format_value(_get_field_type(dimension, key), value))
        for key, value in change.values_after.items()
    }
    values |= {"label": dimension.label, "subject": change.title}
    if value_changes:
        values["differences"] = _summarize_value_changes(value_changes)
    event = reason if change.kind == ChangeKind.REMOVED and reason else change.kind
    key = f"{dimension.key}.{event}"
    # The shared templates of a role describe a court case, which these dimensions' records are.
    role_keys = [f"{event}.{role}"] if "cause" in dimension.fields else []

    event_date = _get_event_date(dimension, change)
    age = get_calendar_date(change.created_at) - event_date if event_date else timedelta()
    target = _get_target(dimension, change)
    has_subject = bool(value_changes) and dimension.key != REGISTRATION_DIMENSION
    if _get_changed_fields(dimension, change) == {"legal_rep"}:
        dimension = get_catalogue()[REPRESENTATIVE_DIMENSION]
        target = AlertTarget(tab=dimension.tab, dimension=dimension.key, item_id=None)
    return AlertContent(
        dimension=dimension.key,
        dimension_label=dimension.label,
        severity=_get_severity(dimension, change, role),
        change_type=change.kind,
        removal_reason=reason,
        summary=compose_sentence(*role_keys, key, event, values=values),
        subject=change.title if has_subject else None,
        event_date=event_date,
        is_historical=change.kind == ChangeKind.ADDED and age > HISTORICAL_AGE,
        changes=value_changes,
        target=target,
        occurred_at=change.created_at,
    )


def _get_changed_fields(dimension: Dimension, change: RegistryChange) -> set[str]:
    """A registration's approval date moves with every change, and is the event's date."""
    keys = set(change.values_after)
    if dimension.key == REGISTRATION_DIMENSION:
        return keys - {dimension.date_field}
    return keys


def _list_value_changes(dimension: Dimension, change: RegistryChange) -> list[ValueChange]:
    if change.kind != ChangeKind.CHANGED:
        return []
    changed_keys = _get_changed_fields(dimension, change)
    ordered_keys = dict.fromkeys([*LEADING_FIELDS, *dimension.fields, *sorted(changed_keys)])
    value_changes = []
    for key in filter(changed_keys.__contains__, ordered_keys):
        field_type, before = _get_field_type(dimension, key), change.values_before.get(key)
        field = dimension.fields.get(key) or compose_sentence(f"field.{key}")
        value_changes.append(
            ValueChange(
                label=LocalizedText(en=field.en, zh=field.zh),
                before=None if before is None else format_value(field_type, before),
                after=format_value(field_type, change.values_after[key]),
            )
        )
    return value_changes


def _summarize_value_changes(value_changes: list[ValueChange]) -> LocalizedText:
    clauses = [
        compose_sentence(
            "difference" if item.before else "difference.filled",
            values={
                "label": item.label,
                "before": item.before and shorten_value(item.before),
                "after": shorten_value(item.after),
            },
        )
        for item in value_changes[:MAX_SUMMARIZED_FIELD_COUNT]
    ]
    if omitted_count := len(value_changes) - len(clauses):
        clauses.append(compose_sentence("differences.more", values={"count": omitted_count}))
    return join_clauses(clauses)


def _get_field_type(dimension: Dimension, key: str) -> FieldType:
    """The company's own columns, such as its name, are not fields of a dimension."""
    return dimension.fields[key].type if key in dimension.fields else "text"


def _get_event_date(dimension: Dimension, change: RegistryChange) -> date | None:
    """A case keeps its own date. Any other record's old date does not date a later change."""
    if change.kind == ChangeKind.REMOVED:
        is_resolved = change.removal_reason == RemovalReason.RESOLVED
        resolution_date = get_resolution_date(dimension, change.values_after)
        is_past = resolution_date and resolution_date <= get_calendar_date(change.created_at)
        return resolution_date if is_resolved and is_past else None
    is_dated = dimension.tab == Tab.RISK or dimension.date_field in change.values_after
    return change.event_date if is_dated else None


def _get_severity(dimension: Dimension, change: RegistryChange, role: CompanyRole) -> Severity:
    status = None
    if dimension.key == REGISTRATION_DIMENSION:
        status = change.values_after.get("registration_status")
    elif get_history_field(change) == "registration_status":
        status = change.values_after.get("value_after")
    if status and is_adverse_status(status):
        return "high"
    is_harmless = role == CompanyRole.CLAIMANT or change.kind == ChangeKind.REMOVED
    return "low" if dimension.tab == Tab.RISK and is_harmless else dimension.severity


def _get_target(dimension: Dimension, change: RegistryChange) -> AlertTarget:
    if change.kind == ChangeKind.REMOVED and dimension.history_dimension:
        dimension = get_catalogue()[dimension.history_dimension]
    return AlertTarget(tab=dimension.tab, dimension=dimension.key, item_id=change.item_id)
