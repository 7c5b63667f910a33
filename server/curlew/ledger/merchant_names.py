"""Converts a card network's merchant descriptor, such as "SQ *SALTIE", to a name for users.

The rules remove only text that they recognize, because an untidy name is better than a wrong one.
"""

import re
import unicodedata

from curlew.ledger.merchant_brands import find_brand_name

MAX_MERCHANT_NAME_LENGTH = 200

# Visa and Mastercard require a payment facilitator's prefix to end in an asterisk. Most prefixes
# have two or three characters. MERCHANT_INITIALS have the same form, and are the merchant.
MERCHANT_INITIALS = "bws|cvs|dhl|kfc|klm|mta|ups"
LONG_PREFIXES = (
    "2c2p|airpay|alipay|clip mx|dojo|doku|google|gopay|i?zettle_?|merpago|midtrans|paypal|stripe"
    "|sumup|viva|xendit|yoco"
)
# Korean payment gateways end their prefix in an underscore.
KOREAN_PREFIXES = "kcp|kicc|nice"
PROCESSOR_PATTERN = re.compile(
    rf"^(?!{MERCHANT_INITIALS})"
    rf"(?:(?:\w{{2,3}}|{LONG_PREFIXES}) ?\* ?|(?:{KOREAN_PREFIXES})_|(?:sp|ls) )",
    re.IGNORECASE,
)
URL_PREFIX_PATTERN = re.compile(r"^(?:https?://)?(?:www\.)?", re.IGNORECASE)
DOMAIN_SUFFIX_PATTERN = re.compile(
    r"(?<=\w)\.(?:asia|com?|eu|io|net|org)(?:\.[a-z]{2})?\b\S*", re.IGNORECASE
)
LEGAL_PREFIX_PATTERN = re.compile(
    r"^(?:(?:pt\.?|sarl|sas|(?:cong ty|cty)(?: tnhh)?) |株式会社|有限会社|\((?:株|주|ju)\))",
    re.IGNORECASE,
)
# Networks cut a descriptor at 22 or 25 characters, so "PTY LTD" can arrive as "PTY L".
LEGAL_SUFFIX_PATTERN = re.compile(
    r"(?:,? (?:pt[ye]\.?(?: l[a-z]*)?|co[., ]+ltd|ltd|limited|p/l|inc|llc|plc|gmbh|b\.?v|k\.?k"
    r"|s\.a|s\.l|s\.p\.a|s\.?r\.?l|sarl|snc|lda|sdn\.? bhd)\.?|株式会社|有限公司)$",
    re.IGNORECASE,
)
# A store number, a phone number, a Japanese block, or an order code that mixes letters and digits.
IDENTIFIER_PATTERN = re.compile(
    r"#\d*|0\d+|(?:\d-?){4,}|\d+-?chome|(?=.{5})[a-z-]*(?:\d{3}|\d+[a-z-]+\d)[a-z\d-]*",
    re.IGNORECASE,
)
# Starts a street address, as in "BWS/511 BRIDGE RD". "24/7" and "S/MKTS" have none.
ADDRESS_PATTERN = re.compile(r"(?<=[a-z])/(?:\d|cnr ).*", re.IGNORECASE)
STORE_LABEL_PATTERN = re.compile(r" (?:-|no\.?|stores?|str)$", re.IGNORECASE)
WORD_PATTERN = re.compile(r"[^\s/&()+.,-]+")

# A number after one of these is part of the name, as in "Bar 1806".
VENUE_WORDS = {"bar", "bistro", "cafe", "café", "club", "hotel", "pub", "restaurant", "studio"}
LOWER_CASE_WORDS = {
    "a", "and", "at", "da", "de", "dei", "del", "della", "des", "di", "du", "et", "for", "in",
    "of", "on", "the",
}  # fmt: skip
# Other acronyms are recognized by having no vowel.
ACRONYMS = {
    "anz", "apa", "atm", "cba", "iga", "ikea", "mta", "nab", "nyc", "ratp", "uk", "usa", "yha",
}  # fmt: skip
ABBREVIATIONS = {"dr", "ltd", "mr", "mrs", "mt", "rd", "st"}
CONSONANTS_PATTERN = re.compile(r"[b-df-hj-np-tv-xz]{1,4}")
# Has a digit and is no ordinal, such as "B2", or has Chinese, Japanese or Korean characters.
UNCASED_WORD_PATTERN = re.compile(r"\d(?!\d|(?:st|nd|rd|th)$)|[\u3040-\ud7af]")
NAME_PREFIX_PATTERN = re.compile(r"^(Mc(?=\w{3})|[DLO]'(?=\w{2}))(\w)")


def _remove_asterisks(text: str) -> str:
    """Convert "AIRALO* 1827" to "AIRALO 1827". Several asterisks are part of the name."""
    return " ".join(text.replace("*", " ").split()) if text.count("*") == 1 else text


def _remove_identifiers(text: str) -> str:
    """Cut `text` before its first store number or order code. A branch's name follows those."""
    words = text.split()
    for index in range(1, len(words)):
        is_venue_number = words[index - 1].lower() in VENUE_WORDS and index == 1
        if IDENTIFIER_PATTERN.fullmatch(words[index]) and not is_venue_number:
            return STORE_LABEL_PATTERN.sub("", " ".join(words[:index]))
    return text


def _remove_city(text: str, city: str) -> str:
    """Remove a final `city` and country code, unless the name needs it, as "HILTON TOKYO" does."""
    if not city:
        return text
    name = re.sub(rf" {re.escape(city)}(?: [A-Z]{{2,3}})?$", "", text, flags=re.IGNORECASE)
    words = name.lower().split()
    return name if len(words) >= 2 and words[-1] not in LOWER_CASE_WORDS else text


def _capitalize_word(match: re.Match[str]) -> str:
    word = match.group().lower()
    if UNCASED_WORD_PATTERN.search(word):
        return match.group()
    if word in LOWER_CASE_WORDS and match.start() > 0 and match.end() < len(match.string):
        return word
    if word in ACRONYMS or (CONSONANTS_PATTERN.fullmatch(word) and word not in ABBREVIATIONS):
        return word.upper()
    return NAME_PREFIX_PATTERN.sub(lambda prefix: prefix[1] + prefix[2].upper(), word.capitalize())


def _restore_case(text: str) -> str:
    """Convert text in one case to title case. Mixed case is the merchant's own spelling."""
    return WORD_PATTERN.sub(_capitalize_word, text) if text.isupper() or text.islower() else text


def build_display_name(descriptor: str, city: str = "") -> str:
    """Return the merchant's name in `descriptor`, or `descriptor` if the rules leave nothing."""
    # NFKC converts the full-width and half-width characters of Japanese terminals.
    text = URL_PREFIX_PATTERN.sub("", " ".join(unicodedata.normalize("NFKC", descriptor).split()))
    name = PROCESSOR_PATTERN.sub("", text)
    if brand_name := find_brand_name(text) or find_brand_name(name):
        return brand_name

    if IDENTIFIER_PATTERN.fullmatch(name):
        # The prefix was the merchant, and the rest is its order code.
        name = text
    name = ADDRESS_PATTERN.sub("", DOMAIN_SUFFIX_PATTERN.sub("", name))
    name = _remove_identifiers(_remove_asterisks(name))
    name = LEGAL_SUFFIX_PATTERN.sub("", LEGAL_PREFIX_PATTERN.sub("", _remove_city(name, city)))
    return _restore_case(name.strip(" ,-_"))[:MAX_MERCHANT_NAME_LENGTH] or descriptor


def build_display_city(city: str) -> str:
    """Return "" if `city` is a phone number or a web address, as online merchants send."""
    is_city_name = any(map(str.isalpha, city)) and not DOMAIN_SUFFIX_PATTERN.search(city)
    return _restore_case(city) if is_city_name else ""
