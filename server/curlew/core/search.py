"""Text search that ignores case and accents."""

import re
import unicodedata

# Only the accents of Latin, Greek and Cyrillic: other scripts' combining marks change the word.
ACCENT_PATTERN = re.compile("[\u0300-\u036f]")
# Letters that Unicode does not decompose, and the apostrophe that phone keyboards type.
CHARACTER_REPLACEMENTS = str.maketrans(
    {"æ": "ae", "đ": "d", "ð": "d", "\u0131": "i", "ł": "l", "ø": "o", "œ": "oe", "\u2019": "'"}
)
TRIGRAM_LENGTH = 3


def normalize_search_text(text: str) -> str:
    """Convert "Hôtel  du Canal" to "hotel du canal". Apply it to stored text and to queries."""
    unaccented_text = ACCENT_PATTERN.sub("", unicodedata.normalize("NFKD", text).casefold())
    composed_text = unicodedata.normalize("NFC", unaccented_text)
    return " ".join(composed_text.translate(CHARACTER_REPLACEMENTS).split())


def list_non_ascii_fragments(text: str) -> list[str]:
    """Convert "元祖寿司" to ["祖寿", "寿司", "司"]: each inner non-ASCII character and the next.

    A trigram index finds one or two characters only at the start of a word. Stored as words, the
    fragments let it find them anywhere in a script that has no spaces.
    """
    return [
        word[index : index + TRIGRAM_LENGTH - 1]
        for word in text.split()
        for index in range(1, len(word))
        if not word[index].isascii()
    ]
