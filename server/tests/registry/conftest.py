import pytest

from tests.registry.harness import FIRST_CODE, FIRST_NAME, Registry


@pytest.fixture
def empty_registry(engine):
    return Registry(engine)


@pytest.fixture
def registry(empty_registry):
    """A registry that holds one company."""
    empty_registry.import_company(FIRST_CODE, name=FIRST_NAME, legal_rep="王磊")
    return empty_registry
