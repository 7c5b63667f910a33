import pytest

from curlew.core.search import list_non_ascii_fragments, normalize_search_text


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


@pytest.mark.parametrize(
    ("text", "expected_fragments"),
    [("元祖寿司", ["祖寿", "寿司", "司"]), ("jr東 駅", ["東"]), ("hotel du canal", [])],
)
def test_each_inner_non_ascii_character_starts_a_fragment(text, expected_fragments):
    assert list_non_ascii_fragments(text) == expected_fragments
