"""A statement's ratios with their operands, remarks and positions."""

from collections.abc import Mapping

from diligo.industry_benchmarks.figures import Figures
from diligo.industry_benchmarks.ratios import RATIO_DEFINITIONS, Calculation, calculate_ratio
from diligo.industry_benchmarks.schemas import Benchmark, RatioKey
from diligo.industry_benchmarks.service import get_ratio_label, locate_value
from diligo.schemas import LocalizedText
from diligo.statements.analysis.phrases import compose_text, describe_account, join_texts
from diligo.statements.analysis.schemas import Operand, Ratio


def describe_ratios(figures: Figures, benchmarks: Mapping[RatioKey, Benchmark]) -> list[Ratio]:
    return [_describe_ratio(key, figures, benchmarks.get(key)) for key in RatioKey]


def _describe_ratio(key: RatioKey, figures: Figures, benchmark: Benchmark | None) -> Ratio:
    definition = RATIO_DEFINITIONS[key]
    calculation = calculate_ratio(key, figures)
    operands = [
        Operand(key=operand.key, label=describe_account(operand), value=figures.get_amount(operand))
        for operand in calculation.operands
    ]
    position = None
    is_comparable = not calculation.is_unreliable and "since_year_start" not in calculation.notes
    if benchmark and calculation.value is not None and is_comparable:
        position = locate_value(
            calculation.value, benchmark, is_higher_better=definition.is_higher_better
        )
    return Ratio(
        key=key,
        label=get_ratio_label(key),
        format=definition.format,
        is_higher_better=definition.is_higher_better,
        value=calculation.value,
        unavailable_reason=calculation.unavailable_reason,
        formula=compose_text(f"formula.{key}"),
        expression=calculation.expression,
        operands=operands,
        notes=calculation.notes,
        is_unreliable=calculation.is_unreliable,
        remarks=_compose_remarks(key, calculation, figures),
        benchmark=benchmark,
        position=position,
    )


def _compose_remarks(
    key: RatioKey, calculation: Calculation, figures: Figures
) -> list[LocalizedText]:
    reason = calculation.unavailable_reason
    if reason == "missing":
        labels = [
            describe_account(operand)
            for operand in calculation.operands
            if figures.get_amount(operand) is None
        ]
        return [compose_text("reason.missing", items=join_texts(labels))]
    if reason:
        label = describe_account(RATIO_DEFINITIONS[key].denominator)
        return [compose_text(f"reason.{reason}", label=label)]
    remarks = [
        compose_text(f"note.{note}", month_count=figures.month_count) for note in calculation.notes
    ]
    return [compose_text("unreliable"), *remarks] if calculation.is_unreliable else remarks
