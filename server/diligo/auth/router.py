"""Sign-in and sign-out."""

from anyio import to_thread
from fastapi import APIRouter, Request

from diligo.auth.code_delivery import send_code
from diligo.auth.code_verification import consume_code
from diligo.auth.dependencies import CurrentTokenId, RequestLanguage
from diligo.auth.identifiers import parse_identifier
from diligo.auth.limits import CODE_LIFETIME, RESEND_INTERVAL
from diligo.auth.schemas import CodeDelivery, CodeRequest, SignIn, SignInOptions, VerifyRequest
from diligo.auth.sign_in import sign_in_user
from diligo.auth.tokens import revoke_token
from diligo.dependencies import ContextDep, SessionDep

router = APIRouter(prefix="/auth", tags=["auth"])


@router.get("/options")
async def get_sign_in_options(context: ContextDep) -> SignInOptions:
    return SignInOptions(is_phone_available=context.adapters.sms is not None)


@router.post("/code")
async def request_code(
    body: CodeRequest, request: Request, context: ContextDep, language: RequestLanguage
) -> CodeDelivery:
    # With a limiter of its own, a stalled mail server cannot occupy the other routes' threads.
    await to_thread.run_sync(
        send_code,
        context,
        parse_identifier(body.identifier),
        request.client.host if request.client else "",
        language,
        limiter=request.app.state.code_delivery_limiter,
    )
    return CodeDelivery(
        expires_in_seconds=CODE_LIFETIME.seconds, resend_in_seconds=RESEND_INTERVAL.seconds
    )


@router.post("/verify")
def verify_code(
    body: VerifyRequest, context: ContextDep, session: SessionDep, language: RequestLanguage
) -> SignIn:
    identifier = parse_identifier(body.identifier)
    consume_code(session, context, identifier, body.code)
    sign_in = sign_in_user(session, context, identifier, language)
    session.commit()
    return sign_in


@router.post("/sign-out", status_code=204)
def sign_out(token_id: CurrentTokenId, session: SessionDep) -> None:
    revoke_token(session, token_id)
    session.commit()
