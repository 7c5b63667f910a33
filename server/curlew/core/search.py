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
# Punctuation, currency signs and other symbols, except a point between two digits.
PUNCTUATION_PATTERN = re.compile(
    r"[!-\-/:-@\[-`{-~\u00a1-\u00bf\u0e3f\u2010-\u22ff\u3001-\u3003\u3008-\u301f\u30fb]"
    r"|(?<![0-9])\.|\.(?![0-9])"
)
DIGIT_COMMA_PATTERN = re.compile(r"(?<=[0-9]),(?=[0-9])")


def normalize_search_text(text: str) -> str:
    """Convert "Hôtel  du Canal" to "hotel du canal". Apply it to stored text and to queries."""
    unaccented_text = ACCENT_PATTERN.sub("", unicodedata.normalize("NFKD", text).casefold())
    composed_text = unicodedata.normalize("NFC", unaccented_text)
    return " ".join(composed_text.translate(CHARACTER_REPLACEMENTS).split())


def split_at_punctuation(word: str) -> list[str]:
    """Convert "7-eleven" to ["7", "eleven"], "joe's" to ["joes"], and "€49,90" to ["49.90"]."""
    parts = PUNCTUATION_PATTERN.split(DIGIT_COMMA_PATTERN.sub(".", word.replace("'", "")))
    return [part for part in parts if part]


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
