"""A client that submits the console's forms as a browser does."""

import re

from fastapi.testclient import TestClient

USERNAME = "editor"
PASSWORD = "a-password-for-tests"


class ConsoleBrowser(TestClient):
    def __init__(self, app, address="192.0.2.1"):
        super().__init__(
            app,
            base_url="https://testserver/admin",
            follow_redirects=False,
            cookies={"language": "en"},
            client=(address, 50000),
        )

    def open_form(self, path):
        """Return the hidden inputs of the page at path."""
        return dict(re.findall(r'type="hidden" name="(\w+)" value="([^"]*)"', self.get(path).text))

    def submit_form(self, path, files=None, **values):
        return self.post(path, data={**self.open_form(path), **values}, files=files)

    def sign_in(self, username=USERNAME, password=PASSWORD):
        return self.submit_form("/login", username=username, password=password)

    def run_action(self, path, **values):
        token = self.cookies["starlette_admin_csrftoken"]
        return self.post(f"/_api/{path}", data={"csrftoken": token, **values})

    def export_rows(self, key, **values):
        return self.run_action(f"{key}/action?name=export", format="csv", **values)

    def is_signed_in(self):
        return self.get("/").status_code == 200


def get_field_errors(response):
    assert response.status_code == 422
    return dict(re.findall(r'id="(\w+)-error">([^<]*)<', response.text))
