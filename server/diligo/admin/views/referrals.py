"""Referrals. Staff change the status, the assignee and the reward only."""

from decimal import Decimal
from typing import Any

from sqlmodel import Session, col, select
from starlette.requests import Request
from starlette_admin.fields import StringField, TextAreaField

from diligo.admin.fields import (
    AmountField,
    BeijingTimeField,
    ChoiceField,
    Choices,
    LookupField,
    create_choice_field,
    format_beijing_time,
)
from diligo.admin.forms import ConsoleForm, create_field_error
from diligo.admin.middleware import get_context, run_query
from diligo.admin.models import StaffAccount
from diligo.admin.texts import get_text
from diligo.admin.views.editable import EditableView
from diligo.admin.views.users import load_account_contact
from diligo.auth.models import User
from diligo.errors import ConflictError, InvalidInputError
from diligo.referrals.models import Referral, ReferralStatusChange
from diligo.referrals.schemas import ReferralStage, ReferralStatus
from diligo.referrals.workflow import ALLOWED_TRANSITIONS, change_referral_status

FIELDS_BY_ERROR_CODE = {
    "invalid_assignee": "assignee",
    "reward_not_allowed": "reward",
    "invalid_reward": "reward",
}


class ReferralForm(ConsoleForm):
    status: ReferralStatus
    assignee: str | None = None
    reward: Decimal | None = None


def get_status_choices(request: Request) -> Choices:
    """On the edit page, offer the current status and those that may follow it."""
    statuses = list(ReferralStatus)
    if request.state.action.is_form():
        current_status = request.state.referral.status
        statuses = [current_status, *ALLOWED_TRANSITIONS[current_status]]
    return [(status.value, get_text(f"status.{status}")) for status in statuses]


def query_assignee_choices(session: Session) -> Choices:
    """Return the enabled accounts and all current assignees, so that a save drops none."""
    usernames = session.exec(select(StaffAccount.username).where(col(StaffAccount.is_enabled)))
    assignees = session.exec(select(Referral.assignee).distinct())
    return [(name, name) for name in sorted(filter(None, {*usernames, *assignees}))]


def query_timeline(session: Session, referral: Referral) -> str:
    changes = select(ReferralStatusChange).filter_by(referral_id=referral.id)
    return "\n".join(
        f"{format_beijing_time(change.changed_at)}  {get_text(f'status.{change.status}')}"
        for change in session.exec(changes.order_by(col(ReferralStatusChange.id)))
    )


class ReferralView(EditableView):
    table = Referral
    form_model = ReferralForm
    icon = "fa-solid fa-handshake"
    fields = (
        StringField("project_name"),
        StringField("company_name"),
        StringField("company_code"),
        StringField("industry"),
        AmountField("amount_cny"),
        create_choice_field("stage", ReferralStage),
        TextAreaField("description"),
        StringField("contact_phone"),
        StringField("account", getter=load_account_contact, exclude_from_export=True),
        ChoiceField("status", choices_loader=get_status_choices),
        LookupField("assignee", query_choices=query_assignee_choices),
        AmountField("reward"),
        BeijingTimeField("created_at"),
        TextAreaField(
            "timeline",
            getter=lambda request, referral: run_query(request, query_timeline, referral),
            exclude_from_export=True,
        ),
    )
    form_layout = (("status", "assignee", "reward"),)
    list_fields = (
        "project_name",
        "company_name",
        "amount_cny",
        "status",
        "assignee",
        "reward",
        "created_at",
    )
    searchable_fields = ("project_name", "company_name", "company_code", "status", "assignee")
    fields_default_sort = (("created_at", True),)
    logged_columns = ("status", "assignee", "reward")
    is_exportable = True

    def describe_row(self, row: Referral) -> str:
        return row.project_name

    async def find_by_pk(self, request: Request, pk: Any) -> Any:
        request.state.referral = await super().find_by_pk(request, pk)
        return request.state.referral

    def lock_row(self, session: Session, row: Referral) -> bool:
        # The user first, as in account deletion. The opposite order could deadlock.
        if row.user_id:
            session.get(User, row.user_id, with_for_update={"read": True})
        return super().lock_row(session, row)

    def save_row(self, session: Session, request: Request, row: Any, form: ReferralForm) -> Any:
        now = get_context(request).adapters.clock.get_time()
        try:
            return change_referral_status(
                session, row.id, form.status, now, assignee=form.assignee, reward=form.reward
            )
        except (ConflictError, InvalidInputError) as error:
            field_name = FIELDS_BY_ERROR_CODE.get(error.code, "status")
            raise create_field_error(field_name, error.code) from error
