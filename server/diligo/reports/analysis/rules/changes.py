"""Rules about recent changes to the registration."""

import re
from decimal import Decimal

from diligo.companies.schemas import Money
from diligo.parsing.errors import InvalidValueError
from diligo.parsing.numbers import parse_amount
from diligo.reports.analysis.evidence import Evidence, Fact, remove_duplicates
from diligo.reports.analysis.observations import Observations, cite_facts
from diligo.reports.analysis.phrases import compose_text, format_percentage

REPRESENTATIVE_PATTERN = re.compile(
    "(?:法定代表人|^负责人|执行事务合伙人)(?!住所|地址)|^法人(?:代表)?变更"
)
ADDRESS_PATTERN = re.compile("^(?!股东|投资人|法定代表人|负责人).*(?:住所|地址|经营场所|营业场所)")
CONTROLLER_PATTERN = re.compile("实际控制人|控股股东")
SHAREHOLDER_PATTERN = re.compile("股东|投资人|股权")
CAPITAL_PATTERN = re.compile("注册资本|注册资金")
# Such an item changes a party's contact details or documents, and not the party or the address.
DETAIL_PATTERN = re.compile(
    "(?:联系|通讯|送达|邮箱|邮件)地址|(?:人|股东)的?(?:联系|移动|固定|电话|手机|证件|身份证)"
)
UNIT_PATTERN = re.compile("[万亿元]")
# A source may append the difference in brackets, such as (-75%).
DIFFERENCE_PATTERN = re.compile("[(（][^)）]*%[)）]")
MAJORITY_PERCENTAGE = 50
CAPITAL_WINDOW_YEARS = 3


def find_representative_change(evidence: Evidence) -> Observations:
    if changes := _select_changes(evidence, REPRESENTATIVE_PATTERN):
        yield from cite_facts("representative_change", "medium", changes, **_get_values(changes[0]))
        return
    former_representatives = [
        fact
        for fact in evidence.get_listed_facts("former_legal_representatives")
        if evidence.is_recent(fact, 1) and fact.title != evidence.profile.legal_rep
    ]
    if former_representatives:
        yield from cite_facts(
            "representative_exit",
            "medium",
            former_representatives,
            name=former_representatives[0].title,
        )


def find_control_change(evidence: Evidence) -> Observations:
    recent_transfers = [
        fact for fact in evidence.get_facts("equity_changes") if evidence.is_recent(fact, 1)
    ]
    if transfers := list(filter(_is_majority_transfer, recent_transfers)):
        payload = transfers[0].payload
        yield from cite_facts(
            "majority_change",
            "medium",
            transfers,
            name=transfers[0].title,
            day=transfers[0].event_date,
            before=format_percentage(Decimal(payload["ratio_before"])),
            after=format_percentage(Decimal(payload["ratio_after"])),
        )
    elif changes := _select_changes(evidence, CONTROLLER_PATTERN):
        yield from cite_facts("controller_change", "medium", changes, **_get_values(changes[0]))
    else:
        # The seller and the buyer of one transfer each have a record.
        changes = _select_changes(evidence, SHAREHOLDER_PATTERN) or remove_duplicates(
            recent_transfers, lambda fact: fact.event_date
        )
        yield from cite_facts("shareholder_change", "low", changes)


def find_address_change(evidence: Evidence) -> Observations:
    if changes := _select_changes(evidence, ADDRESS_PATTERN):
        yield from cite_facts(
            "address_change",
            "medium" if len(changes) > 1 else "low",
            changes,
            **_get_values(changes[0]),
        )


def find_capital_reduction(evidence: Evidence) -> Observations:
    changes = _select_changes(evidence, CAPITAL_PATTERN, CAPITAL_WINDOW_YEARS)
    pairs = [(fact, _parse_capital_change(fact)) for fact in changes]
    reductions = [(fact, *pair) for fact, pair in pairs if pair and pair[1].amount < pair[0].amount]
    if unclear_changes := [fact for fact, pair in pairs if pair is None]:
        yield from cite_facts(
            "capital_change", "low", unclear_changes, **_get_values(unclear_changes[0])
        )
    notices = [
        fact
        for fact in evidence.get_facts("capital_reduction_notices")
        if fact.event_date is None or evidence.is_recent(fact, CAPITAL_WINDOW_YEARS)
    ]
    if reductions:
        latest, before, after = reductions[0]
        facts = [fact for fact, _, _ in reductions]
        yield from cite_facts(
            "capital_reduction", "medium", facts, day=latest.event_date, before=before, after=after
        )
        # An earlier notice announced the reduction that is now registered.
        registered_on = latest.event_date or evidence.today
        notices = [fact for fact in notices if (fact.event_date or registered_on) > registered_on]
    if notices:
        unknown = compose_text("unpublished_value")
        yield from cite_facts(
            "capital_reduction_notice",
            "medium",
            notices,
            before=notices[0].get_money("capital_before") or unknown,
            after=notices[0].get_money("capital_after") or unknown,
        )


def _select_changes(
    evidence: Evidence, pattern: re.Pattern[str], year_count: int = 1
) -> list[Fact]:
    return [
        fact
        for fact in evidence.get_facts("change_history")
        if pattern.search(fact.title)
        and not DETAIL_PATTERN.search(fact.title)
        and evidence.is_recent(fact, year_count)
        and not _is_unchanged(fact)
    ]


def _is_unchanged(change: Fact) -> bool:
    before = change.payload.get("value_before")
    return before is not None and before == change.payload.get("value_after")


def _get_values(change: Fact) -> dict[str, object]:
    unknown = compose_text("unpublished_value")
    return {
        "day": change.event_date,
        "before": change.payload.get("value_before", unknown),
        "after": change.payload.get("value_after", unknown),
    }


def _is_majority_transfer(fact: Fact) -> bool:
    ratios = [fact.payload.get(field) for field in ("ratio_before", "ratio_after")]
    return len({Decimal(ratio) > MAJORITY_PERCENTAGE for ratio in ratios if ratio}) > 1


def _parse_capital_change(change: Fact) -> tuple[Money, Money] | None:
    """Return the capital before and after, or None unless both name a unit and one currency."""
    texts = [
        DIFFERENCE_PATTERN.sub("", change.payload.get(field, "")).strip()
        for field in ("value_before", "value_after")
    ]
    if not all(UNIT_PATTERN.search(text) for text in texts):
        return None
    try:
        before, after = (
            Money(amount=item.value, currency=item.currency) for item in map(parse_amount, texts)
        )
    except InvalidValueError:
        return None
    return (before, after) if before.currency == after.currency else None
