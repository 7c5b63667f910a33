import pytest

from curlew.users.models import User


@pytest.mark.parametrize(
    ("legal_name", "expected_name"),
    [("MIA TRAN", "Mia T."), ("anne-marie dubois", "Anne-Marie D."), ("AJ McLean", "AJ M.")],
)
def test_public_name_is_capitalized_unless_the_legal_name_has_mixed_case(legal_name, expected_name):
    assert User(legal_name=legal_name).public_name == expected_name
