from decimal import Decimal
from io import BytesIO

import docx
import pypdfium2
import pytest

from diligo.ownership import schemas
from diligo.reports.content.equity import build_equity_chart
from diligo.reports.content.outline import build_document
from diligo.reports.content.translations import Translator
from diligo.reports.pdf.renderer import render_pdf
from diligo.reports.schemas import ReportSnapshot
from diligo.reports.word.renderer import render_word

SUBJECT = schemas.Party(id="subject", kind="company", name="示例有限公司")
LONG_NAME = "中国（上海）自由贸易试验区临港新片区远洋先进制造股权投资基金合伙企业（有限合伙）"


def create_party(index):
    return schemas.Party(id=str(index), kind="company", name=f"{LONG_NAME}{index}")


def create_ownership(stakes, level_count=0, holder_count=None, is_checked=True):
    holders = [create_party(index) for index in range(len(stakes))]
    steps = [
        schemas.ChainStep(party=create_party(index), share_ratio=Decimal(60 + index))
        for index in range(level_count)
    ]
    chain = schemas.Chain(
        steps=[*steps, schemas.ChainStep(party=SUBJECT, share_ratio=None)], share_ratio=Decimal(1)
    )
    return schemas.Ownership(
        coverage=[{"source": "Registry", "as_of": "2026-01-04", "is_stale": False}] * is_checked,
        is_top_ten=False,
        period_end=None,
        registered_capital=None,
        neighborhood=schemas.Neighborhood(
            parties=[SUBJECT, *holders],
            links=[
                schemas.Link(
                    source_id=party.id, target_id=SUBJECT.id, role="shareholder", share_ratio=stake
                )
                for party, stake in zip(holders, stakes, strict=True)
            ],
            center_id=SUBJECT.id,
            holder_count=holder_count or len(holders),
            investee_count=0,
        ),
        controller=schemas.Controller(
            state="determined" if steps else "not_determined",
            party=holders[0] if holders else None,
            voting_ratio=None,
            total_share_ratio=None,
            chains=[chain] if steps else [],
            is_incomplete=bool(steps),
        ),
        beneficial_owners=[],
        traced_ratio=Decimal(0),
        untraced_ratio=Decimal(100),
        warnings=[],
    )


def list_slices(ownership):
    chart = build_equity_chart(ownership, Translator("en"))
    return [(item.label, item.value) for item in chart.slices]


def read_pdf_text(document):
    with pypdfium2.PdfDocument(render_pdf(document)) as pdf:
        return " ".join(" ".join(page.get_textpage().get_text_range().split()) for page in pdf)


@pytest.fixture
def create_document(create_report):
    def create(ownership):
        report = create_report(groups=["basic"])
        snapshot = ReportSnapshot.model_validate({**report["snapshot"], "ownership": ownership})
        return build_document(snapshot, "en", report["id"])

    return create


def test_small_shareholders_are_grouped():
    slices = list_slices(create_ownership(["0.5"] * 200))

    assert slices[7:] == [("Smaller shareholders (193)", "96.5%")]


def test_an_unknown_stake_does_not_hide_the_total_of_small_stakes():
    slices = list_slices(create_ownership(["10"] * 9 + [None]))

    assert [value for _, value in slices[7:]] == ["20%", "–", "10%"]


def test_a_cut_list_states_the_omitted_shareholders():
    slices = list_slices(create_ownership(["30"], holder_count=501))

    assert slices[-1] == ("Remainder, with 500 more shareholders", "70%")


def test_an_unknown_stake_is_not_zero():
    slices = list_slices(create_ownership(["40", None]))

    assert [value for _, value in slices] == ["40%", "–", "60%"]


def test_a_stake_below_a_threshold_is_not_rounded_to_it():
    assert list_slices(create_ownership(["24.999"]))[0][1] == "24.999%"


def test_a_chain_of_ten_levels_shows_every_stake(create_document):
    text = read_pdf_text(create_document(create_ownership(["69"], level_count=10)))

    assert all(f"{stake}%" in text for stake in range(60, 70))


def test_an_incomplete_chain_is_labelled(create_document):
    text = read_pdf_text(create_document(create_ownership(["60"], level_count=1)))

    assert "The chain is incomplete" in text


def test_an_undetermined_controller_names_the_largest_holder(create_document):
    text = read_pdf_text(create_document(create_ownership(["20", "10"])))

    assert "Actual controller Not determined" in text
    assert "Largest holder" in text


def test_unchecked_shareholders_read_as_not_checked(create_document):
    text = read_pdf_text(create_document(create_ownership([], is_checked=False)))

    assert "Inferred controller Not checked" in text


def test_the_word_file_shows_a_chain_as_a_table(create_document):
    content = render_word(create_document(create_ownership(["60"], level_count=1)), "en")

    tables = docx.Document(BytesIO(content)).tables
    rows = [[cell.text for cell in row.cells] for table in tables for row in table.rows]
    assert [f"{LONG_NAME}0", "Company", SUBJECT.name, "60%"] in rows
