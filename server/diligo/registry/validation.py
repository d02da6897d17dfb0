"""The first phase of a run: parse every row, find its company and stage it."""

from collections.abc import Iterable, Iterator

import sqlalchemy as sa
from stdnum.cn import uscc

from diligo.parsing.errors import InvalidValueError
from diligo.registry.digests import RowHasher, skip_unchanged_companies
from diligo.registry.fingerprints import compute_hash
from diligo.registry.input_rows import InputRow
from diligo.registry.matching import get_identifiers, match_companies
from diligo.registry.options import REGISTRATION_DIMENSION
from diligo.registry.references import CompanyReference, parse_reference
from diligo.registry.rows import ParsedRow, find_identity, parse_row
from diligo.registry.runs import Run
from diligo.registry.staging import MatchedRow, Staging, split_batches
from diligo.registry.summary import ImportSummary


def stage_rows(
    connection: sa.Connection,
    run: Run,
    rows: Iterable[InputRow],
    staging: Staging,
    summary: ImportSummary,
) -> None:
    matched_rows = _match_rows(connection, rows, staging, summary)
    for matched_row in skip_unchanged_companies(connection, run, matched_rows, staging):
        _stage_row(matched_row, staging, summary)


def _match_rows(
    connection: sa.Connection, rows: Iterable[InputRow], staging: Staging, summary: ImportSummary
) -> Iterator[MatchedRow]:
    hasher = RowHasher()
    for batch in split_batches(rows):
        summary.row_count += len(batch)
        referenced_rows = []
        for row in batch:
            try:
                referenced_rows.append((row, _parse_row_reference(row)))
            except InvalidValueError as error:
                summary.reject_row(row.origin, row.error or str(error))
                staging.add_rejection([], None)
        matches = match_companies(connection, {reference for _, reference in referenced_rows})
        for row, reference in referenced_rows:
            credit_codes = matches[reference]
            company_key = min(credit_codes) if len(credit_codes) == 1 else compute_hash(*reference)
            matched_row = MatchedRow(
                company_key, hasher.hash_row(row), reference, credit_codes, row
            )
            if row.error:
                _reject_row(matched_row, row.error, staging, summary)
            else:
                yield matched_row
        summary.listener.on_progress("validated", summary.row_count)


def _parse_row_reference(row: InputRow) -> CompanyReference:
    cells = row.cells
    # In a listing or an announcement, the stock code is a fact of the record. It identifies
    # the company only where nothing else does.
    if "stock_code" in row.layout.dimension.fields and "name" in cells:
        cells = {key: text for key, text in cells.items() if key != "stock_code"}
    return parse_reference(cells)


def _stage_row(matched_row: MatchedRow, staging: Staging, summary: ImportSummary) -> None:
    company_key, digest, reference, credit_codes, row = matched_row
    try:
        if len(credit_codes) > 1:
            first_code, second_code, *_ = sorted(credit_codes)
            raise InvalidValueError(
                f"the row fits {len(credit_codes)} companies, such as {first_code} and "
                f"{second_code}; add its credit_code"
            )
        if row.layout.dimension.key == REGISTRATION_DIMENSION:
            parsed_row = _parse_registration(row, reference, credit_codes, summary)
        else:
            parsed_row = parse_row(row)
    except InvalidValueError as error:
        _reject_row(matched_row, str(error), staging, summary)
    else:
        staging.add_row(company_key, reference, parsed_row, digest)


def _reject_row(
    matched_row: MatchedRow, reason: str, staging: Staging, summary: ImportSummary
) -> None:
    company_key, _, reference, credit_codes, row = matched_row
    summary.reject_row(row.origin, reason)
    staging.add_rejection(credit_codes or [company_key], find_identity(row))
    staging.add_rejected_identifiers(credit_codes or get_identifiers(reference))
    if row.is_misaligned:
        staging.add_rejection([], None)


def _parse_registration(
    row: InputRow, reference: CompanyReference, credit_codes: set[str], summary: ImportSummary
) -> ParsedRow:
    if not credit_codes:
        raise InvalidValueError("the row has no credit code and matches no company by name")
    (credit_code,) = credit_codes
    row.cells["credit_code"] = credit_code
    if reference.credit_code is None:
        # The name that found the company may be a former one, and must not rename it.
        row.cells.pop("name", None)
    elif not uscc.is_valid(credit_code):
        summary.add_warning("the credit code fails its check character", credit_code)
    parsed_row = parse_row(row)
    for key in ("province", "industry_code"):
        if key in row.cells and key not in parsed_row.attributes:
            summary.add_warning(f"{key} is not recognized and was left blank", row.origin)
    return parsed_row
