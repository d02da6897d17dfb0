"""The equity chart of a company's direct shareholders."""

from decimal import Decimal

from diligo.ownership.schemas import Ownership
from diligo.reports.content.translations import Translator
from diligo.reports.document import UNKNOWN_VALUE, Column, RingChart, Row, Slice, Table, Text

MAX_HOLDER_COUNT = 7
# A smaller remainder, in percent, is rounding in the published stakes.
MIN_REMAINDER = Decimal("0.1")


def build_equity_chart(ownership: Ownership, translator: Translator) -> RingChart | None:
    """Return None for a company without known shareholders."""
    slices = _list_slices(ownership, translator)
    if not slices:
        return None
    capital = ownership.registered_capital
    return RingChart(
        slices,
        center_value=translator.format_compact_money(capital) if capital else UNKNOWN_VALUE,
        center_label=translator.get_text("company.capital"),
        table=Table(
            [
                Column(translator.get_text("equity.holder")),
                Column(translator.get_text("equity.stake"), is_numeric=True),
            ],
            [Row([Text(item.label), Text(item.value)]) for item in slices],
        ),
    )


def _list_slices(ownership: Ownership, translator: Translator) -> list[Slice]:
    graph = ownership.neighborhood
    names = {party.id: party.name for party in graph.parties}
    links = [
        link
        for link in graph.links
        if link.role == "shareholder" and link.target_id == graph.center_id
    ]
    links.sort(key=lambda link: link.share_ratio or 0, reverse=True)
    slices = [
        Slice(names[link.source_id], translator.format_stake(link.share_ratio), link.share_ratio)
        for link in links[:MAX_HOLDER_COUNT]
    ]
    other_stakes = [link.share_ratio for link in links[MAX_HOLDER_COUNT:]]
    if known_stakes := [stake for stake in other_stakes if stake is not None]:
        total = sum(known_stakes, Decimal(0))
        label = translator.get_text("equity.others", count=len(known_stakes))
        slices.append(Slice(label, translator.format_stake(total), total, "grouped"))
    if unknown_count := other_stakes.count(None):
        label = translator.get_text("equity.unknown", count=unknown_count)
        slices.append(Slice(label, UNKNOWN_VALUE, None, "grouped"))
    remainder = Decimal(100) - sum(item.percent or 0 for item in slices)
    if slices and remainder >= MIN_REMAINDER:
        omitted_count = graph.holder_count - len(links)
        key = "equity.outside_top_ten" if ownership.is_top_ten else "equity.unlisted"
        label = translator.get_text(
            "equity.omitted" if omitted_count > 0 else key, count=omitted_count
        )
        slices.append(Slice(label, translator.format_stake(remainder), remainder, "unlisted"))
    return slices
