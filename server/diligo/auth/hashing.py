"""Keyed hashes, which keep codes, identifiers and client addresses out of the database."""

import hmac

from diligo.auth.identifiers import Identifier
from diligo.settings import Settings


def hash_identifier(settings: Settings, identifier: Identifier) -> str:
    return compute_hmac(settings, f"identifier:{identifier.value}")


def hash_client_address(settings: Settings, client_address: str) -> str:
    return compute_hmac(settings, f"client:{client_address}")


def hash_code(settings: Settings, identifier: Identifier, code: str) -> str:
    return compute_hmac(settings, f"code:{identifier.value}:{code}")


def compute_hmac(settings: Settings, message: str) -> str:
    key = settings.token_secret.get_secret_value()
    return hmac.digest(key.encode(), message.encode(), "sha256").hex()
