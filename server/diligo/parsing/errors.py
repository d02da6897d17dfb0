"""Errors raised by the readers and value parsers."""


class InvalidValueError(ValueError):
    """A cell's text is not a value of the expected type, or is ambiguous."""


class UnreadableFileError(Exception):
    """A file cannot be read as a table."""
