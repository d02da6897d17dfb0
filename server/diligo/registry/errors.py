"""Errors of an import."""


class ImportRefusedError(Exception):
    """The run was refused whole, and the registry is unchanged."""
