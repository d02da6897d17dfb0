"""Calls the sign-in routes as the app does."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from dev.console_senders import find_code

EMAIL = "new@example.com"
PHONE = "+8613800138000"


class SignInDriver:
    def __init__(self, client, adapters):
        self.client = client
        self.adapters = adapters

    def request_code(self, identifier=EMAIL, language="en"):
        return self.client.post(
            "/auth/code", json={"identifier": identifier}, headers={"Accept-Language": language}
        )

    def receive_code(self, identifier=EMAIL):
        """Let the resend interval pass, request a code and return it."""
        self.advance_clock(seconds=60)
        self.request_code(identifier).raise_for_status()
        sender = self.adapters.mail if "@" in identifier else self.adapters.sms
        return find_code(sender.messages[-1].text)

    def verify_code(self, code, identifier=EMAIL, language="en"):
        return self.client.post(
            "/auth/verify",
            json={"identifier": identifier, "code": code},
            headers={"Accept-Language": language},
        )

    def guess_wrong(self, count):
        return [self.verify_code("wrong") for _ in range(count)]

    def exhaust_codes(self, code_count):
        for _ in range(code_count):
            self.receive_code()
            self.guess_wrong(5)

    def sign_in(self, identifier=EMAIL):
        return self.verify_code(self.receive_code(identifier), identifier).json()

    def get_account(self, token):
        return self.client.get("/me", headers={"Authorization": f"Bearer {token}"})

    def advance_clock(self, **duration):
        self.adapters.clock.advance(timedelta(**duration))


def get_concurrent_statuses(send_request, request_count):
    """Call send_request(index) from request_count threads and return the sorted statuses."""
    with ThreadPoolExecutor(request_count) as executor:
        responses = executor.map(send_request, range(request_count))
        return sorted(response.status_code for response in responses)
