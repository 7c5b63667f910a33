"""Values that pass a type check and then break a parser, a calendar or a database column."""

from base64 import b64encode
from collections.abc import Iterable

UNKNOWN_ID = "00000000-0000-0000-0000-000000000000"

INVALID_TEXTS = [
    " ",
    "a\x00b",
    "'%_\\ & ( :* \u0301\ufdfa😀",
    "٠٤٩١²",
    "9" * 400,
    "NaN",
    "NaN,1e999",
    "0.000001",
    "999999999999.99",
    "0001-01-01",
    "9999-12-31",
    "9999-12",
    "0001-01-01T00:00:00+14:00",
    "9999-12-31T23:59:59-12:00",
    UNKNOWN_ID,
    # A pagination cursor.
    b64encode(b"p=9999-12-31T23:59:59-12:00&o=99999999999999999999").decode(),
]
INVALID_JSON_VALUES = [*INVALID_TEXTS, "\ud800", None, True, -1, 10**30, [[]], {"": {}}]
INVALID_PATH_PARAMETERS = ["a\x00b", "9" * 400]
MALFORMED_BODIES = [b"{", b"\xff\xfe", b"[]", b"null", b"9" * 5_000, b"[" * 100_000]


def list_variants(
    container: dict | list, invalid_values: list, keys: Iterable | None = None
) -> list:
    """Return copies of `container`, each with one invalid value at any depth of `keys`."""
    children = container if isinstance(container, dict) else dict(enumerate(container))
    variants = []
    for key in keys or children:
        child = children.get(key)
        nested_variants = (
            list_variants(child, invalid_values) if isinstance(child, dict | list) else []
        )
        for replacement in [*invalid_values, *nested_variants]:
            variant = container.copy()
            variant[key] = replacement
            variants.append(variant)
    return variants
