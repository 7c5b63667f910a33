import pytest

from curlew.core.search import normalize_search_text


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        (" Hôtel  du\nCANAL ", "hotel du canal"),
        ("Phở Đà Nẵng", "pho da nang"),
        ("Straße Smørrebrød", "strasse smorrebrod"),
        ("McDonald’s", "mcdonald's"),
        ("ＪＲ ｾﾌﾞﾝ", "jr セブン"),
        ("서울", "서울"),
    ],
)
def test_text_is_normalized(text, expected_text):
    assert normalize_search_text(text) == expected_text
