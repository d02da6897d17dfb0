"""The operations of the OpenAPI description, and a request that can be sent to one."""

import json
from dataclasses import dataclass, field
from typing import Any
from urllib.parse import quote

from diligo.app import create_api

DESCRIPTION = create_api().openapi()
OPERATIONS = {
    operation["operationId"]: {"method": method, "path": path, "parameters": [], **operation}
    for path, path_item in DESCRIPTION["paths"].items()
    for method, operation in path_item.items()
}
# A test that continues with the same token sends these last, or not at all.
TOKEN_REVOKING_OPERATION_IDS = {"sign_out", "delete_account"}


def list_parameter_names(operation_id, location):
    parameters = OPERATIONS[operation_id]["parameters"]
    return [parameter["name"] for parameter in parameters if parameter["in"] == location]


def sort_deletions_last(operation_ids):
    return sorted(operation_ids, key=lambda name: OPERATIONS[name]["method"] == "delete")


def encode_text(value):
    """Return the bytes that a client would send, which are invalid UTF-8 for a lone surrogate."""
    return str(value).encode(errors="surrogatepass")


@dataclass
class ApiRequest:
    operation_id: str
    path: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    header: dict = field(default_factory=dict)
    body: Any = None
    form: dict = field(default_factory=dict)
    files: dict = field(default_factory=dict)

    def send(self, client):
        operation = OPERATIONS[self.operation_id]
        segments = {name: quote(encode_text(value), safe="") for name, value in self.path.items()}
        query = "&".join(
            f"{quote(encode_text(name))}={quote(encode_text(item))}"
            for name, value in self.query.items()
            for item in (value if isinstance(value, list) else [value])
        )
        headers = {name: encode_text(value) for name, value in self.header.items()}
        form = {name: (None, encode_text(value)) for name, value in self.form.items()}
        content = None if self.body is None else json.dumps(self.body)
        return client.request(
            operation["method"],
            f"{operation['path'].format_map(segments)}?{query}",
            headers=headers | ({"Content-Type": "application/json"} if content else {}),
            content=content,
            files=form | self.files or None,
        )
