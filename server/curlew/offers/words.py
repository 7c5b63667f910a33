"""Splits stored text and queries into the same words."""

import re

from curlew.core.search import normalize_search_text

WORD_PATTERN = re.compile(r"[^\W_]+")


def split_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(normalize_search_text(text).replace("'", ""))


def build_search_text(text: str) -> str:
    """Convert "L'Été Café" to " lete cafe l ete": distinct words, each after a space."""
    words = [*split_words(text), *WORD_PATTERN.findall(normalize_search_text(text))]
    return "".join(f" {word}" for word in dict.fromkeys(words))


def build_city_key(city: str) -> str:
    """Convert both "Hà Nội" and "Hanoi" to "hanoi"."""
    return "".join(split_words(city))
