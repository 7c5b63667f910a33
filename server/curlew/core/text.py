import re

# Control characters, bidirectional overrides, and surrogates, which PostgreSQL cannot store.
UNPRINTABLE_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069\ud800-\udfff]")


def convert_to_single_line(text: str) -> str:
    """Replace each run of whitespace and unprintable characters with one space, and trim."""
    return " ".join(UNPRINTABLE_PATTERN.sub(" ", text).split())
