"""The second phase of a run: apply the staged rows, one transaction per batch of companies."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from contextlib import closing
from functools import partial
from itertools import count, groupby
from operator import attrgetter

import sqlalchemy as sa
from sqlmodel import col

from diligo.companies.models import Company, DimensionRecord, RemovalReason
from diligo.registry.digests import combine_digests, is_repeatable
from diligo.registry.fingerprints import find_conflicts
from diligo.registry.options import REGISTRATION_DIMENSION, REPRESENTATIVE_DIMENSION
from diligo.registry.pairing import combine_rows, pair_rows
from diligo.registry.records import add_record, update_record, withdraw_record
from diligo.registry.registrations import adopt_representative, create_company, update_company
from diligo.registry.rows import IDENTITY_LENGTH, ParsedRow
from diligo.registry.runs import Run
from diligo.registry.staging import CompanyRows, Staging
from diligo.registry.state import CompanyState, RecordState, load_companies
from diligo.registry.summary import ImportSummary, Outcome
from diligo.registry.writers import WriterPool
from diligo.registry.writing import write_companies, write_pending_rows

PERIOD_FIELD = "period_end"


class BatchApplier:
    def __init__(
        self, connection: sa.Connection, run: Run, staging: Staging, summary: ImportSummary
    ) -> None:
        self._connection = connection
        self._run = run
        self._staging = staging
        self._summary = summary
        # The import lock makes this the only writer, so it can assign ids itself.
        self._company_ids, self._record_ids = (
            count((connection.scalar(sa.select(sa.func.max(column))) or 0) + 1)
            for column in (Company.id, DimensionRecord.id)
        )

    def apply_rows(self) -> None:
        connection, run = self._connection, self._run
        with closing(WriterPool(connection, run)) as writers:
            for batch in self._staging.read_company_batches():
                companies, pending_groups = self._edit_companies(batch)
                if companies and not any(company.stored_row for company in companies):
                    # Such batches only insert. They share no rows but the search index's token
                    # frequencies, which each updates last and in key order.
                    writers.submit_batch(partial(write_companies, run=run, companies=companies))
                else:
                    writers.wait_for_batches()
                    write_companies(connection, run, companies)
                write_pending_rows(connection, run, pending_groups)
                run.commit(connection)
                self._summary.listener.on_progress("applied", self._summary.outcomes.total())
            writers.wait_for_batches()

    def _edit_companies(
        self, batch: Sequence[CompanyRows]
    ) -> tuple[list[CompanyState], list[CompanyRows]]:
        """Return the batch's companies with its rows applied, and the rows of absent companies."""
        condition = col(Company.credit_code).in_([group.company_key for group in batch])
        companies = {
            company.row["credit_code"]: company
            for company in load_companies(self._connection, self._run.dimension, condition).values()
        }
        pending_groups = []
        for group in batch:
            company = companies.get(group.company_key)
            if self._run.dimension.key == REGISTRATION_DIMENSION:
                if company := self._apply_registration(company, group.rows):
                    companies[group.company_key] = company
            elif company:
                self._apply_records(company, group.rows)
            else:
                pending_groups.append(group)
                self._summary.outcomes[Outcome.PENDING] += len(group.rows)
            if company and group.digests and is_repeatable(self._run, company, len(group.rows)):
                company.digest = combine_digests(self._run, group.digests)
        self._stage_coverage(companies.values())
        for company in companies.values():
            for record in company.iterate_records():
                if record.stored_row is None:
                    record.row["id"] = next(self._record_ids)
        return list(companies.values()), pending_groups

    def _apply_registration(
        self, company: CompanyState | None, rows: Sequence[ParsedRow]
    ) -> CompanyState | None:
        row = rows[0]
        for other in rows[1:]:
            if conflicts := find_conflicts(row.get_values(), other.get_values()):
                reason = f"{row.origin} has this credit code and another {', '.join(conflicts)}"
                self._summary.reject_row(other.origin, reason)
            else:
                (row,) = combine_rows([row, other])
                self._summary.outcomes[Outcome.DUPLICATE] += 1
        if company:
            self._summary.outcomes[update_company(self._run, company, row)] += 1
            return company
        if "name" not in row.attributes:
            self._summary.reject_row(row.origin, "a new company needs a name")
            return None
        self._summary.outcomes[Outcome.ADDED] += 1
        return create_company(self._run, next(self._company_ids), row)

    def _apply_records(self, company: CompanyState, rows: Sequence[ParsedRow]) -> None:
        run = self._run
        stored_records = list(company.records[run.dimension.key].values())
        if run.dimension.is_whole_list:
            list_rows = self._select_list_rows(rows, stored_records)
            self._summary.outcomes[Outcome.OUTDATED] += len(rows) - len(list_rows)
            rows = list_rows
        records_by_identity = defaultdict(list)
        for record in stored_records:
            records_by_identity[record.row["item_id"][:IDENTITY_LENGTH]].append(record)

        listed_records = {}
        for identity, group in groupby(rows, attrgetter("identity")):
            distinct_rows = self._combine_duplicates(list(group))
            for row, paired_record in pair_rows(distinct_rows, records_by_identity[identity]):
                if listed_record := self._apply_record(company, row, paired_record):
                    listed_records[listed_record.row["item_id"]] = listed_record
        if not rows:
            return
        for record in stored_records:
            if record.row["item_id"] not in listed_records:
                self._remove_unlisted_record(company, record)
        if run.dimension.key == REPRESENTATIVE_DIMENSION:
            adopt_representative(run, company, listed_records.values())

    def _select_list_rows(
        self, rows: Sequence[ParsedRow], records: Sequence[RecordState]
    ) -> list[ParsedRow]:
        """Return the latest period's rows, or none if the source has sent a newer list."""
        latest_period = max(row.payload.get(PERIOD_FIELD, "") for row in rows)
        for record in records:
            source = record.sources.get(self._run.source_id)
            if source and source["as_of"] > self._run.as_of:
                return []
            stored_period = record.row["payload"].get(PERIOD_FIELD, "")
            if source and source["is_current"] and stored_period > latest_period > "":
                return []
        return [
            row for row in rows if row.payload.get(PERIOD_FIELD, latest_period) == latest_period
        ]

    def _combine_duplicates(self, rows: Sequence[ParsedRow]) -> list[ParsedRow]:
        distinct_rows = combine_rows(rows)
        self._summary.outcomes[Outcome.DUPLICATE] += len(rows) - len(distinct_rows)
        for row in distinct_rows[1:]:
            fields = ", ".join(self._run.dimension.identity_fields)
            message = f"rows with the same {fields} differ, and were kept as separate records"
            self._summary.add_warning(message, row.origin)
        return distinct_rows

    def _apply_record(
        self, company: CompanyState, row: ParsedRow, record: RecordState | None
    ) -> RecordState | None:
        run = self._run
        if run.precedes_snapshot and (record is None or run.source_id not in record.sources):
            outcome = Outcome.OUTDATED
        elif record:
            outcome = update_record(run, run.dimension, company, record, row)
        else:
            record, outcome = add_record(run, run.dimension, company, row), Outcome.ADDED
        self._summary.outcomes[outcome] += 1
        return record

    def _remove_unlisted_record(self, company: CompanyState, record: RecordState) -> None:
        run = self._run
        item_id = record.row["item_id"]
        if self._staging.has_unidentified_rejection or self._staging.has_rejection(
            company.row["credit_code"], item_id[:IDENTITY_LENGTH]
        ):
            return
        if run.dimension.is_whole_list:
            is_removed = withdraw_record(run, record, run.source_id, RemovalReason.REPLACED)
            self._summary.removed_count += is_removed
        elif run.is_snapshot and record.sources.get(run.source_id, {}).get("is_current"):
            self._staging.add_removal(company.row["id"], item_id)

    def _stage_coverage(self, companies: Iterable[CompanyState]) -> None:
        company_ids = defaultdict(list)
        for company in companies:
            # A company with a rejected row would look cleaner than the source says it is.
            if self._staging.has_rejection(company.row["credit_code"]):
                continue
            for key, records in company.records.items():
                if key == self._run.dimension.key or any(
                    record.is_stated for record in records.values()
                ):
                    company_ids[key].append(company.row["id"])
        for key, ids in company_ids.items():
            self._staging.add_coverage(key, ids)
