"""Routes through which developers and end-to-end tests read and steer the fakes."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request, Response

from dev.console_senders import find_code
from dev.control.guard import require_local_client
from dev.control.registry_router import router as registry_router
from dev.control.schemas import (
    AttachmentSummary,
    ClockAdvance,
    ClockState,
    MailFailure,
    MailSummary,
    PushSummary,
    SmsSummary,
    TokenRequest,
)
from dev.fakes import FakeClock, FakeMailSender, FakePushSender, FakeSmsSender
from diligo.adapters.mail import Mail
from diligo.auth.identifiers import parse_identifier
from diligo.auth.schemas import SignIn
from diligo.auth.sign_in import sign_in_user
from diligo.dependencies import ContextDep, SessionDep
from diligo.errors import NotFoundError
from diligo.schemas import Page

router = APIRouter(
    prefix="/dev", include_in_schema=False, dependencies=[Depends(require_local_client)]
)
router.include_router(registry_router)


@dataclass(frozen=True)
class Fakes:
    clock: FakeClock
    mail: FakeMailSender
    sms: FakeSmsSender
    push: FakePushSender


async def get_fakes(request: Request) -> Fakes:
    fakes: Fakes = request.app.state.fakes
    return fakes


FakesDep = Annotated[Fakes, Depends(get_fakes)]


@router.get("/mail")
async def list_mail(fakes: FakesDep, recipient: str | None = None) -> Page[MailSummary]:
    """This list and the two below are newest first."""
    items = [
        _summarize_mail(index, mail)
        for index, mail in enumerate(fakes.mail.messages)
        if recipient in (None, mail.recipient)
    ]
    return Page(items=items[::-1])


@router.get("/sms")
async def list_sms(fakes: FakesDep, phone: str | None = None) -> Page[SmsSummary]:
    number = parse_identifier(phone).value if phone else None
    return Page(
        items=[
            SmsSummary(phone=sms.phone, text=sms.text, code=find_code(sms.text))
            for sms in reversed(fakes.sms.messages)
            if number in (None, sms.phone)
        ]
    )


@router.get("/pushes")
async def list_pushes(
    fakes: FakesDep, user_id: Annotated[str | None, Query(alias="userId")] = None
) -> Page[PushSummary]:
    return Page(
        items=[
            PushSummary.model_validate(push)
            for push in reversed(fakes.push.messages)
            if user_id in (None, push.user_id)
        ]
    )


@router.get("/mail/{mail_index}/attachments/{attachment_index}")
async def download_attachment(fakes: FakesDep, mail_index: int, attachment_index: int) -> Response:
    try:
        attachment = fakes.mail.messages[mail_index].attachments[attachment_index]
    except IndexError as error:
        raise NotFoundError("not_found", "No such message or attachment") from error
    return Response(attachment.content, media_type=attachment.media_type)


@router.put("/mail/failure", status_code=204)
async def set_mail_failure(body: MailFailure, fakes: FakesDep) -> None:
    if body.recipient is None:
        fakes.mail.is_failing = body.is_failing
    elif body.is_failing:
        fakes.mail.failing_recipients.add(body.recipient)
    else:
        fakes.mail.failing_recipients.discard(body.recipient)


@router.post("/clock/advance")
async def advance_clock(body: ClockAdvance, fakes: FakesDep) -> ClockState:
    fakes.clock.advance(timedelta(seconds=body.seconds))
    return ClockState(time=fakes.clock.get_time())


@router.post("/tokens")
def create_token(body: TokenRequest, context: ContextDep, session: SessionDep) -> SignIn:
    sign_in = sign_in_user(session, context, parse_identifier(body.identifier), body.language)
    session.commit()
    return sign_in


def _summarize_mail(mail_index: int, mail: Mail) -> MailSummary:
    return MailSummary(
        recipient=mail.recipient,
        subject=mail.subject,
        text=mail.text,
        code=find_code(mail.text),
        attachments=[
            AttachmentSummary(
                filename=attachment.filename,
                media_type=attachment.media_type,
                byte_count=len(attachment.content),
                url=f"/dev/mail/{mail_index}/attachments/{attachment_index}",
            )
            for attachment_index, attachment in enumerate(mail.attachments)
        ],
    )
