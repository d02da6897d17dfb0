"""The dev entry's login for the staff console."""

from diligo.admin.accounts import create_account, find_account
from diligo.context import Context

STAFF_USERNAME = "staff"
STAFF_PASSWORD = "diligo-development"


def create_staff_account(context: Context) -> None:
    with context.open_session() as session:
        if find_account(session, STAFF_USERNAME) is None:
            now = context.adapters.clock.get_time()
            create_account(session, STAFF_USERNAME, STAFF_PASSWORD, now)
            session.commit()
