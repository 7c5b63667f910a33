import pytest

from curlew.core.mobile_numbers import normalize_mobile


@pytest.mark.parametrize("text", ["0491 570 006", "+61 491 570 006", "(04) 9157-0006"])
def test_australian_notations_give_one_number(text):
    assert normalize_mobile(text) == "+61491570006"


def test_foreign_prefix_is_kept():
    assert normalize_mobile("+64 21 123 4567") == "+64211234567"


@pytest.mark.parametrize("text", ["", "mia", "0491", "02 5550 1234"])
def test_text_that_is_not_a_mobile_gives_none(text):
    assert normalize_mobile(text) is None
