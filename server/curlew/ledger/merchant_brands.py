"""Brands whose names the general rules of `merchant_names` cannot derive from a descriptor."""

import re

# Follows a brand that is also an ordinary word, so that "GRAB A BITE" is not Grab.
BRAND_END = r"(?= ?\*|\.[a-z]|$)"

# Each pattern matches the start of a descriptor in lower case. The first match wins.
BRAND_NAMES_BY_PATTERN = {
    r"(seven|7)[- ]?eleven|7-11|セブン-?イレブン": "7-Eleven",
    r"agoda": "Agoda",
    r"air ?asia": "AirAsia",
    r"airbnb": "Airbnb",
    rf"amzn|amazon{BRAND_END}": "Amazon",
    rf"apple{BRAND_END}": "Apple",
    r"bkg(?= ?\*)|(hotel (at|on) )?booking\.com": "Booking.com",
    r"cu(?= ?\()": "CU",
    r"easyjet": "easyJet",
    r"family ?mart|ファミリーマート": "FamilyMart",
    r"flixbus": "FlixBus",
    r"getyourguide": "GetYourGuide",
    r"gojek": "Gojek",
    rf"grab( rides|{BRAND_END})": "Grab",
    r"jetstar": "Jetstar",
    r"kakao ?t": "Kakao T",
    r"lyft": "Lyft",
    r"mc ?donald'?s": "McDonald's",
    r"qantas": "Qantas",
    r"sainsbury'?s": "Sainsbury's",
    r"starbucks": "Starbucks",
    r"(mobile )?suica": "Suica",
    r"tfl": "TfL",
    r"uber[ *]*eats": "Uber Eats",
    rf"ubr(?= ?\*)|uber( trip| bv|{BRAND_END})": "Uber",
    r"wal-?mart": "Walmart",
}
BRAND_PATTERNS = [
    (re.compile(rf"(?:{pattern})(?![a-z])"), name)
    for pattern, name in BRAND_NAMES_BY_PATTERN.items()
]


def find_brand_name(descriptor: str) -> str | None:
    text = descriptor.lower()
    return next((name for pattern, name in BRAND_PATTERNS if pattern.match(text)), None)
