"""Limits of receipt_pages.py. They are apart so that web workers do not import its parsers."""

# Half of MAX_DOCUMENT_SIZE, so the largest photos take the JPEG decoder's fast path.
MAX_PHOTO_SIDE = 1500
MAX_PHOTO_BYTES = 250 * 1024
MAX_PAGE_COUNT = 5
MAX_INSPECTION_BYTES = 500 * 1024 * 1024
INSPECTION_TIMEOUT_SECONDS = 3
# No inspection starts after this long. Typesetting can take as long again.
PREPARATION_TIMEOUT_SECONDS = 9
