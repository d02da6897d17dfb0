"""The one-page summary."""

from dataclasses import replace

from diligo.companies.catalogue import Tab, get_catalogue, get_score_rules
from diligo.companies.models import CompanyStatus
from diligo.companies.schemas import Money, RedFlag, RiskLevel, ScoreComponent
from diligo.ownership.schemas import Ownership
from diligo.reports.content.control import describe_controller, describe_owners
from diligo.reports.content.translations import Translator
from diligo.reports.document import (
    UNKNOWN_VALUE,
    Block,
    Chapter,
    Column,
    Fact,
    FactList,
    Heading,
    Paragraph,
    RiskPanel,
    Row,
    Table,
    Text,
    Tone,
)
from diligo.reports.schemas import ReportCompany, ReportSnapshot

MAX_KEY_FINDING_COUNT = 6


def build_summary_chapter(snapshot: ReportSnapshot, translator: Translator) -> Chapter:
    panel = RiskPanel(
        score=snapshot.known_score,
        score_label=translator.get_text("summary.score"),
        level=_describe_level(snapshot.risk.level, translator),
        summary=translator.get_label(snapshot.summary),
    )
    blocks = [
        panel,
        _build_red_flags(snapshot, translator),
        *_build_key_findings(snapshot, translator),
        *_build_key_facts(snapshot.company, snapshot.ownership, translator),
        *_build_breakdown(snapshot, panel.score_text, translator),
    ]
    return Chapter(translator.get_text("summary.title"), blocks)


def _describe_level(level: RiskLevel, translator: Translator) -> Text:
    tone = "muted" if level == "incomplete" else level
    return Text(translator.get_text(f"level.{level}"), tone, is_bold=True)


def _is_unknown(component: ScoreComponent) -> bool:
    return component.coverage_state == "unchecked" and component.record_count == 0


def _build_red_flags(snapshot: ReportSnapshot, translator: Translator) -> Paragraph:
    if red_flags := snapshot.risk.red_flags:
        flags = translator.join_items(_describe_flag(flag, translator) for flag in red_flags)
        tone: Tone = "high" if any(flag.level == "high" for flag in red_flags) else "medium"
        text = Text(translator.get_text("summary.red_flags", flags=flags), tone)
        return Paragraph(text, is_small=True)
    sentences = []
    if snapshot.risk.level != "incomplete":
        sentences.append(translator.get_text("summary.no_red_flags"))
    if any(gap.group == Tab.RISK for gap in snapshot.coverage_gaps):
        sentences.append(translator.get_text("summary.red_flags_unknown"))
    return Paragraph(Text(translator.join_sentences(sentences)), is_small=True)


def _describe_flag(flag: RedFlag, translator: Translator) -> str:
    dimension = get_catalogue()[flag.dimension]
    if dimension.red_flag_level is None:
        return translator.get_label(flag.text)
    label = translator.get_label(dimension.label)
    return translator.get_text("summary.flag", label=label, count=flag.record_count)


def _build_key_findings(snapshot: ReportSnapshot, translator: Translator) -> list[Block]:
    facts = []
    for finding in snapshot.findings[:MAX_KEY_FINDING_COUNT]:
        severity = translator.describe_severity(finding.severity)
        title = replace(severity, value=translator.get_label(finding.title))
        facts.append(Fact(severity.value, title))
    if not facts:
        return []
    caption = translator.get_text(
        "findings.key_caption", listed_count=len(facts), total_count=len(snapshot.findings)
    )
    return [
        Heading(translator.get_text("findings.key_title"), caption),
        FactList(facts, column_count=2, label_ratio=0.22),
    ]


def _build_breakdown(
    snapshot: ReportSnapshot, score_text: str, translator: Translator
) -> list[Block]:
    risk = snapshot.risk
    columns = [
        Column(translator.get_text(f"breakdown.{key}"), is_numeric=index >= 2)
        for index, key in enumerate(["input", "coverage", "records", "weight", "points"])
    ]
    rows = [_build_component_row(component, snapshot, translator) for component in risk.components]
    points = sum(component.points for component in risk.components)
    cap_note = translator.get_text("breakdown.capped", points=points) if points > risk.score else ""
    total_label = Text(translator.get_text("summary.score"), is_bold=True)
    total = Text(score_text, is_bold=True)
    rows.append(Row([total_label, Text(cap_note, "muted"), Text(""), Text(""), total]))

    blocks: list[Block] = [
        Heading(translator.get_text("breakdown.title"), translator.get_text("breakdown.caption")),
        Table(columns, rows),
    ]
    roles = risk.litigation_roles
    if roles.defendant_count or roles.plaintiff_count or roles.other_count:
        roles_text = translator.get_text(
            "breakdown.roles",
            defendant=roles.defendant_count,
            plaintiff=roles.plaintiff_count,
            other=roles.other_count,
        )
        blocks.append(Paragraph(Text(roles_text), is_small=True))
    return blocks


def _build_component_row(
    component: ScoreComponent, snapshot: ReportSnapshot, translator: Translator
) -> Row:
    label = translator.get_label(snapshot.component_labels[component.dimension])
    if window_years := get_score_rules()[component.dimension].window_years:
        qualifier = translator.get_text("breakdown.recent", years=window_years)
        label = translator.get_text("qualified_value", value=label, qualifier=qualifier)
    state = component.coverage_state
    is_unknown = _is_unknown(component)
    return Row(
        [
            Text(label),
            Text(
                translator.get_text(f"coverage.{state}"),
                "default" if state == "current" else "medium",
            ),
            Text(UNKNOWN_VALUE if is_unknown else f"{component.record_count:,}"),
            Text(f"× {component.weight}", "muted"),
            Text(UNKNOWN_VALUE if is_unknown else f"{component.points:,}", is_bold=True),
        ]
    )


def _build_key_facts(
    company: ReportCompany, ownership: Ownership | None, translator: Translator
) -> list[Block]:
    capital = None
    if company.registered_capital is not None and company.capital_currency is not None:
        money = Money(amount=company.registered_capital, currency=company.capital_currency)
        capital = translator.format_compact_money(money)
    values = {
        "credit_code": company.credit_code,
        "legal_rep": company.legal_rep,
        "capital": capital,
        "founded_on": company.founded_on,
        "province": company.province and translator.get_label(company.province),
        "industry": company.industry_code,
        "as_of": company.as_of,
    }
    facts = [
        Fact(translator.get_text(f"company.{key}"), Text(str(value or UNKNOWN_VALUE)))
        for key, value in values.items()
    ]
    status = _describe_status(company, translator)
    facts.insert(1, Fact(translator.get_text("company.status"), status))
    if head_office := company.head_office:
        level = _describe_level(head_office.risk_level or "incomplete", translator)
        text = translator.get_text("qualified_value", value=head_office.name, qualifier=level.value)
        facts.append(Fact(translator.get_text("company.head_office"), Text(text, level.tone)))
    if ownership:
        untraced = translator.format_stake(ownership.untraced_ratio if ownership.coverage else None)
        ownership_values = {
            "controller.summary_label": describe_controller(ownership, translator),
            "owners.title": describe_owners(ownership, translator),
            "owners.untraced_share": Text(untraced),
        }
        facts += [Fact(translator.get_text(key), text) for key, text in ownership_values.items()]
    return [
        Heading(translator.get_text("summary.key_facts")),
        FactList(facts, column_count=2, label_ratio=0.4),
    ]


def _describe_status(company: ReportCompany, translator: Translator) -> Text:
    text = translator.get_text(f"status.{company.status}")
    if company.status_text and company.status_text.startswith(text):
        text = company.status_text
    elif company.status_text:
        text = translator.get_text("qualified_value", value=text, qualifier=company.status_text)
    if company.status in (CompanyStatus.REVOKED, CompanyStatus.CANCELLED):
        return Text(text, "high", is_bold=True)
    return Text(text, "medium" if company.has_status_warning else "default")
