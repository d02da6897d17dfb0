"""Why a file gives no line items."""

from typing import Literal

RefusalCode = Literal[
    "unsupported_file",
    "encrypted_file",
    "damaged_file",
    "too_many_pages",
    "too_many_scanned_pages",
    "image_too_large",
    "unzipped_too_large",
    "sheet_too_large",
    "no_statement_found",
    "no_amounts_found",
]


class RecognitionError(Exception):
    """The app chooses the user's text from code; detail is technical."""

    def __init__(self, code: RefusalCode, detail: str) -> None:
        super().__init__(code, detail)
        self.code = code
        self.detail = detail
