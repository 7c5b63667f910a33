"""Text search that ignores case and accents."""

import re
import unicodedata

# Only the accents of Latin, Greek and Cyrillic: other scripts' combining marks change the word.
ACCENT_PATTERN = re.compile("[\u0300-\u036f]")
# Letters that Unicode does not decompose, and the apostrophe that phone keyboards type.
CHARACTER_REPLACEMENTS = str.maketrans(
    {"æ": "ae", "đ": "d", "ð": "d", "\u0131": "i", "ł": "l", "ø": "o", "œ": "oe", "\u2019": "'"}
)


def normalize_search_text(text: str) -> str:
    """Convert "Hôtel  du Canal" to "hotel du canal". Apply it to stored text and to queries."""
    unaccented_text = ACCENT_PATTERN.sub("", unicodedata.normalize("NFKD", text).casefold())
    composed_text = unicodedata.normalize("NFC", unaccented_text)
    return " ".join(composed_text.translate(CHARACTER_REPLACEMENTS).split())
