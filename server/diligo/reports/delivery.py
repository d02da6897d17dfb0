"""A report's second step: the e-mail."""

import logging
from datetime import timedelta

from sqlalchemy import ColumnElement
from sqlmodel import Session

from diligo.adapters.mail import Attachment, Mail, MailError
from diligo.adapters.storage import StorageError
from diligo.context import Context
from diligo.jobs import claim_job, log_job_error
from diligo.reports.content.translations import Translator
from diligo.reports.generation import IS_UNFINISHED
from diligo.reports.models import Report
from diligo.reports.schemas import MailState, ReportState
from diligo.reports.service import read_report_file
from diligo.statements.analysis.phrases import describe_period
from diligo.user_jobs import finish_job

PDF_MEDIA_TYPE = "application/pdf"
LEASE_DURATION = timedelta(seconds=60)

logger = logging.getLogger(__name__)


def deliver_next_report(context: Context, *conditions: ColumnElement[bool]) -> bool:
    """Deliver one claimable report that meets conditions. Return False if there is none."""
    with context.open_session() as session:
        claimed_report = claim_job(
            session, context, Report, LEASE_DURATION, ~IS_UNFINISHED, *conditions
        )
        session.commit()
    if claimed_report is None:
        return False

    is_mail_sent = False
    if not claimed_report.has_exhausted_leases and _is_mail_due(claimed_report):
        is_mail_sent = _send_mail(context, claimed_report)

    def store_result(_session: Session, report: Report) -> None:
        if is_mail_sent:
            report.state = ReportState.EMAILED
            report.mail_state = MailState.SENT
        elif _is_mail_due(report):
            report.mail_state = MailState.FAILED

    finish_job(context, claimed_report, store_result)
    return True


def _is_mail_due(report: Report) -> bool:
    return report.state == ReportState.READY and report.mail_state == MailState.PENDING


def _send_mail(context: Context, report: Report) -> bool:
    try:
        content = read_report_file(context.adapters.storage, report)
        context.adapters.mail.send(_compose_mail(report, content))
    except (MailError, StorageError) as error:
        logger.warning("The e-mail for report %s was not sent: %s", report.id, error)
    except Exception as error:
        log_job_error(report, error)
    else:
        return True
    return False


def _compose_mail(report: Report, content: bytes) -> Mail:
    translator = Translator(report.language)
    # A header cannot hold a line break.
    company_name = " ".join(report.company_name.split())
    values = {"company": company_name, "credit_code": report.company_code}
    if report.period:
        values["period"] = translator.get_label(describe_period(report.period))
        subject = translator.get_text("financial.mail.subject", **values)
        text = translator.get_text("financial.mail.body", **values)
    else:
        score_key = "coverage.unchecked" if report.risk_score is None else "mail.score"
        subject = translator.get_text("mail.subject", **values)
        text = translator.get_text(
            "mail.body",
            level=translator.get_text(f"level.{report.risk_level}"),
            score=translator.get_text(score_key, score=report.risk_score),
            **values,
        )
    return Mail(
        recipient=report.email_to,
        subject=subject,
        text=text,
        attachments=(Attachment(report.file_name, PDF_MEDIA_TYPE, content),),
    )
