"""Bearer tokens. Each is a JWT that names a database row, so that it can be revoked."""

from datetime import timedelta

import jwt
from sqlalchemy import bindparam
from sqlmodel import Session, col, delete, select

from diligo.auth.models import AccessToken, User
from diligo.context import Context
from diligo.errors import UnauthorizedError

TOKEN_LIFETIME = timedelta(days=30)
ALGORITHM = "HS256"
AUDIENCE = "diligo-api"
# Built once, since nearly every request runs it.
SELECT_TOKEN_USER = (
    select(User)
    .join(AccessToken)
    .where(col(AccessToken.id) == bindparam("token_id"))
    .where(col(AccessToken.expires_at) > bindparam("now"))
)


def issue_token(session: Session, context: Context, user_id: str) -> str:
    """Add a token's row to session and return the token. The caller commits."""
    expires_at = context.adapters.clock.get_time() + TOKEN_LIFETIME
    row = AccessToken(user_id=user_id, expires_at=expires_at)
    session.add(row)
    claims = {"jti": row.id, "sub": user_id, "aud": AUDIENCE, "exp": expires_at}
    return jwt.encode(claims, _load_key(context), ALGORITHM)


def decode_token_id(context: Context, token: str) -> str:
    """Return the id of the row that token names, or raise UnauthorizedError."""
    try:
        claims = jwt.decode(
            token,
            _load_key(context),
            algorithms=[ALGORITHM],
            audience=AUDIENCE,
            # get_token_user checks the expiry, against the clock adapter.
            options={"require": ["jti", "exp"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("invalid_token", "The bearer token is not valid") from error
    return str(claims["jti"])


def get_token_user(session: Session, context: Context, token_id: str) -> User:
    parameters = {"token_id": token_id, "now": context.adapters.clock.get_time()}
    user = session.exec(SELECT_TOKEN_USER, params=parameters).first()
    if user is None:
        raise UnauthorizedError("invalid_token", "The bearer token has expired or was revoked")
    return user


def revoke_token(session: Session, token_id: str) -> None:
    session.exec(delete(AccessToken).where(col(AccessToken.id) == token_id))


def revoke_user_tokens(session: Session, user_id: str) -> int:
    """Revoke all tokens of a user and return their number."""
    return session.exec(delete(AccessToken).where(col(AccessToken.user_id) == user_id)).rowcount


def _load_key(context: Context) -> jwt.Key:
    return jwt.Key.load(context.settings.token_secret.get_secret_value(), ALGORITHM)
