"""The few sentences that explain a report's risk level."""

from diligo.companies.catalogue import get_catalogue
from diligo.companies.schemas import HeadOffice, RedFlag, RiskAssessment
from diligo.reports.content.translations import Translator
from diligo.schemas import LocalizedText

MAX_NAMED_FLAG_COUNT = 3


def write_conclusion(
    risk: RiskAssessment, labels: dict[str, LocalizedText], head_office: HeadOffice | None
) -> LocalizedText:
    """labels holds the label of each dimension in risk.components."""
    return LocalizedText(
        en=_write_sentences(risk, labels, head_office, Translator("en")),
        zh=_write_sentences(risk, labels, head_office, Translator("zh")),
    )


def _write_sentences(
    risk: RiskAssessment,
    labels: dict[str, LocalizedText],
    head_office: HeadOffice | None,
    translator: Translator,
) -> str:
    sentences = []
    gap_count = sum(component.coverage_state != "current" for component in risk.components)
    if risk.red_flags:
        sentences.append(_describe_red_flags(risk.red_flags, translator))
    elif risk.score > 0:
        largest = max(risk.components, key=lambda component: component.points)
        sentences.append(
            translator.get_text(
                "summary.largest_input",
                label=translator.get_label(labels[largest.dimension]),
                count=largest.record_count,
                weight=largest.weight,
            )
        )
        if risk.litigation_roles.plaintiff_count:
            sentences.append(translator.get_text("summary.claimant_cases"))
    elif gap_count == 0:
        sentences.append(translator.get_text("summary.no_scored_records"))
    if gap_count:
        sentences.append(translator.get_text("summary.gaps", count=gap_count))
    if head_office:
        sentences.append(translator.get_text("summary.branch", name=head_office.name))
    return translator.join_sentences(sentences)


def _describe_red_flags(red_flags: list[RedFlag], translator: Translator) -> str:
    names = []
    for flag in red_flags[:MAX_NAMED_FLAG_COUNT]:
        dimension = get_catalogue()[flag.dimension]
        if dimension.red_flag_level is None:
            name = translator.get_label(flag.text)
        else:
            label = translator.get_label(dimension.label)
            name = translator.get_text("summary.flag", label=label, count=flag.record_count)
        names.append(name.lower())
    other_count = len(red_flags) - len(names)
    key = "summary.many_flags" if other_count else "summary.flags"
    return translator.get_text(key, flags=translator.join_items(names), count=other_count)
