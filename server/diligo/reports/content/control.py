"""The chapter on who owns and controls the company."""

from itertools import pairwise

from diligo.ownership.schemas import BeneficialOwner, Chain, Ownership, Party
from diligo.reports.content.equity import build_equity_chart
from diligo.reports.content.translations import Translator
from diligo.reports.document import (
    Block,
    ChainChart,
    ChainNode,
    Chapter,
    Column,
    Fact,
    FactList,
    Heading,
    Paragraph,
    Row,
    Table,
    Text,
)

# Further chains of the controller are written out as text.
MAX_DRAWN_CHAIN_COUNT = 3


def build_control_chapter(ownership: Ownership, translator: Translator) -> Chapter:
    title = translator.get_text("control.title")
    chart = build_equity_chart(ownership, translator)
    if chart is None:
        key = "control.no_holders" if ownership.coverage else "control.unchecked"
        return Chapter(title, [Paragraph(Text(translator.get_text(key)))])
    blocks = [
        Heading(translator.get_text("equity.title"), is_in_contents=True),
        Paragraph(Text(_describe_sources(ownership, translator), "muted"), is_small=True),
        chart,
        *(
            Paragraph(Text(translator.get_text(f"warning.{key}"), "medium"), is_small=True)
            for key in ownership.warnings
        ),
        *_build_controller_blocks(ownership, translator),
        *_build_owner_blocks(ownership, translator),
    ]
    return Chapter(title, blocks)


def describe_controller(ownership: Ownership, translator: Translator) -> Text:
    controller = ownership.controller
    if controller.state == "not_determined" or controller.party is None:
        return _describe_absence(ownership, translator)
    key: str = "incomplete" if controller.is_incomplete else controller.state
    if controller.state == "suspected" and controller.is_incomplete:
        key = "suspected_incomplete"
    return Text(translator.get_text(f"controller.{key}", name=controller.party.name), is_bold=True)


def describe_owners(ownership: Ownership, translator: Translator) -> Text:
    if not ownership.beneficial_owners:
        return _describe_absence(ownership, translator)
    return Text(
        translator.join_items(
            translator.get_text(
                "qualified_value",
                value=owner.party.name,
                qualifier=translator.format_stake(owner.total_share_ratio)
                if owner.basis == "ownership"
                else translator.get_text(f"owners.{owner.basis}"),
            )
            for owner in ownership.beneficial_owners
        )
    )


def _describe_absence(ownership: Ownership, translator: Translator) -> Text:
    key = "control.not_determined" if ownership.coverage else "coverage.unchecked"
    return Text(translator.get_text(key), "muted", is_bold=True)


def _describe_sources(ownership: Ownership, translator: Translator) -> str:
    sentences = [
        translator.get_text(
            "equity.stale_source" if check.is_stale else "equity.source",
            source=check.source,
            as_of=check.as_of,
        )
        for check in ownership.coverage
    ]
    if ownership.is_top_ten:
        sentences.append(translator.get_text("equity.top_ten"))
    if ownership.period_end:
        sentences.append(translator.get_text("equity.period", date=ownership.period_end))
    return translator.join_sentences(sentences)


def _build_controller_blocks(ownership: Ownership, translator: Translator) -> list[Block]:
    controller = ownership.controller
    title = translator.get_text("controller.title")
    facts = [Fact(title, describe_controller(ownership, translator))]
    values = {
        "basis": translator.get_text(f"controller.basis.{controller.state}"),
        "largest_holder": controller.party.name
        if controller.party and controller.state == "not_determined"
        else None,
        "voting": controller.voting_ratio and translator.format_stake(controller.voting_ratio),
        "total": controller.total_share_ratio
        and translator.format_stake(controller.total_share_ratio),
    }
    facts += [
        Fact(translator.get_text(f"controller.{key}"), Text(value))
        for key, value in values.items()
        if value
    ]
    caption = translator.get_text("controller.inferred")
    blocks: list[Block] = [Heading(title, caption, is_in_contents=True), FactList(facts)]
    for number, chain in enumerate(controller.chains, start=1):
        if number <= MAX_DRAWN_CHAIN_COUNT:
            blocks.append(_build_chain_chart(chain, number, translator))
        else:
            blocks.append(
                Paragraph(Text(_describe_chain(chain, number, translator)), is_small=True)
            )
    if controller.is_incomplete:
        note = translator.get_text("controller.incomplete_note")
        blocks.append(Paragraph(Text(note, "medium"), is_small=True))
    return blocks


def _build_chain_chart(chain: Chain, number: int, translator: Translator) -> ChainChart:
    nodes = [
        ChainNode(
            step.party.name,
            _describe_party(step.party, translator),
            translator.format_stake(step.share_ratio),
        )
        for step in chain.steps[:-1]
    ]
    subject = Text(translator.get_text("party.subject"))
    nodes.append(ChainNode(chain.steps[-1].party.name, subject, ""))
    columns = [
        Column(translator.get_text(f"equity.{key}"), is_numeric=key == "stake")
        for key in ("holder", "kind", "investee", "stake")
    ]
    rows = [
        Row([Text(node.name), node.note, Text(investee.name), Text(node.stake)])
        for node, investee in pairwise(nodes)
    ]
    stake = translator.format_stake(chain.share_ratio)
    caption = translator.get_text("chain.caption", number=number, stake=stake)
    return ChainChart(caption, nodes, Table(columns, rows))


def _describe_party(party: Party, translator: Translator) -> Text:
    if party.risk_level in ("medium", "high"):
        return Text(translator.get_text(f"level.{party.risk_level}"), party.risk_level)
    key = "matched_person" if party.is_matched_by_name else party.kind
    return Text(translator.get_text(f"party.{key}"), "muted")


def _describe_chain(chain: Chain, number: int, translator: Translator) -> str:
    steps = [
        translator.get_text(
            "qualified_value",
            value=step.party.name,
            qualifier=translator.format_stake(step.share_ratio),
        )
        for step in chain.steps[:-1]
    ]
    text = " → ".join([*steps, chain.steps[-1].party.name])
    return translator.get_text("chain.text", number=number, text=text)


def _build_owner_blocks(ownership: Ownership, translator: Translator) -> list[Block]:
    untraced = translator.get_text(
        "owners.untraced" if ownership.untraced_ratio else "owners.fully_traced",
        traced=translator.format_stake(ownership.traced_ratio),
        untraced=translator.format_stake(ownership.untraced_ratio),
    )
    blocks: list[Block] = [
        Heading(translator.get_text("owners.title"), is_in_contents=True),
        Paragraph(Text(untraced, "medium" if ownership.untraced_ratio else "default")),
    ]
    if not ownership.beneficial_owners:
        return [*blocks, Paragraph(Text(translator.get_text("owners.none")))]
    columns = [
        Column(translator.get_text(key), is_numeric=key == "controller.total")
        for key in ("records.number", "owners.name", "controller.basis", "controller.total")
    ]
    rows = [
        _build_owner_row(owner, number, translator)
        for number, owner in enumerate(ownership.beneficial_owners, start=1)
    ]
    return [*blocks, Table(columns, rows)]


def _build_owner_row(owner: BeneficialOwner, number: int, translator: Translator) -> Row:
    details = [
        _describe_chain(chain, chain_number, translator)
        for chain_number, chain in enumerate(owner.chains, start=1)
    ]
    if owner.has_more_chains:
        details.append(translator.get_text("chain.more"))
    if owner.party.is_matched_by_name:
        details.append(translator.get_text("owners.matched_by_name"))
    cells = [
        Text(str(number), "muted"),
        Text(owner.party.name, is_bold=True),
        Text(translator.get_text(f"owners.{owner.basis}")),
        Text(translator.format_stake(owner.total_share_ratio)),
    ]
    return Row(cells, tuple(details))
