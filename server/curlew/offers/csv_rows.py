"""The columns of a catalogue file, and the notations that spreadsheets write in them."""

import re
from datetime import date
from typing import Any

from django.core.validators import RegexValidator, URLValidator
from rest_framework import serializers

from curlew.core.serializer_fields import SingleLineField
from curlew.offers.countries import find_country
from curlew.offers.models import Audience, OfferCategory

DATE_FORMATS = [
    "%Y-%m-%d",
    "%d-%m-%Y",
    "%d-%b-%Y",
    "%d-%B-%Y",
    "%b-%d-%Y",
    "%B-%d-%Y",
    "%A-%d-%B-%Y",
]
DATE_SEPARATOR_PATTERN = re.compile(r"[/.,\s]+")
# strptime's %y would read 31-12-99 as 1999, which withdraws the offer.
TWO_DIGIT_YEAR_PATTERN = re.compile(r"^(\d\d?-\w+-)(\d\d)$")
# The date is taken as written, whatever the time and its offset.
TIME_PATTERN = re.compile(
    r"(T|,?\s+(at\s+)?)([01]?\d|2[0-4]):[0-5]\d(:[0-5]\d(\.\d+)?)?(\s*[AP]M)?"
    r"\s*([A-Z]{3,4}|Z)?([+-]\d\d?:?(\d\d)?)?$",
    re.IGNORECASE,
)
# What Excel, Google Sheets and LibreOffice export for a failed formula or too narrow a column.
SPREADSHEET_ERROR_PATTERN = re.compile(
    r"#(N/A|N/D|NV|GETTING_DATA|#{2,})|Err:\d{3}|#¿?(NAME|NOM|NOMBRE|NOME)\?"
    r"|#¡?(BEZUG|BLOCKED|BUSY|CALC|CONNECT|DIV/0|ERROR|FIELD|NULL|NUM|PYTHON|REF|SPILL|UNKNOWN"
    r"|VALEUR|VALOR|VALUE|WERT|ZAHL)!",
    re.IGNORECASE,
)

validate_https_url = URLValidator(["https"], message="Must be a URL that starts with https://.")
validate_not_scientific_notation = RegexValidator(
    r"^\d([.,]\d+)?E\+\d+$",
    inverse_match=True,
    message="A spreadsheet has rounded this value. Format the column as text and enter it again.",
)


class DateCell(serializers.DateField):
    default_error_messages = {"invalid": "Must be a date like 2027-03-31 or 31/03/2027."}
    input_formats = DATE_FORMATS

    def to_internal_value(self, value: Any) -> date:
        date_text = DATE_SEPARATOR_PATTERN.sub("-", TIME_PATTERN.sub("", value))
        # Australian locales abbreviate September to four letters.
        date_text = date_text.replace("Sept-", "Sep-")
        return super().to_internal_value(TWO_DIGIT_YEAR_PATTERN.sub(r"\g<1>20\2", date_text))


class NumberCell(serializers.FloatField):
    def to_internal_value(self, data: Any) -> float:
        # Every number in the file is below 1,000, so a comma is a decimal separator.
        number_text = data.replace(",", ".").replace("\N{MINUS SIGN}", "-")
        return super().to_internal_value(number_text.removesuffix("%"))


class ChoiceCell(serializers.ChoiceField):
    def to_internal_value(self, data: Any) -> str:
        choice: str = data.lower()
        if choice not in self.choices:
            raise serializers.ValidationError(f"Must be one of: {', '.join(self.choices)}.")
        return choice


class BooleanCell(serializers.BooleanField):
    default_error_messages = {"invalid": "Must be yes or no."}


class CountryCell(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        country = find_country(data)
        if country is None:
            raise serializers.ValidationError("Must be a country's name or code, like Japan or JP.")
        return country


class OfferRowSerializer(serializers.Serializer):
    """Takes the non-empty cells of one row. `csv_merging` has the rules across columns."""

    offer_id = SingleLineField(
        source="partner_offer_id", max_length=80, validators=[validate_not_scientific_notation]
    )
    partner = SingleLineField(max_length=80)
    title = SingleLineField(max_length=120)
    category = ChoiceCell(OfferCategory.choices)
    audience = ChoiceCell(Audience.choices)
    expires_at = DateCell()
    code = SingleLineField(
        required=False, max_length=60, validators=[validate_not_scientific_notation]
    )
    url = serializers.CharField(required=False, max_length=1000, validators=[validate_https_url])
    image_url = serializers.CharField(
        required=False, max_length=1000, validators=[validate_https_url]
    )
    description = serializers.CharField(required=False, max_length=2000)
    discount_pct = NumberCell(required=False, min_value=1, max_value=100)
    is_flight = BooleanCell(required=False)
    is_exclusive = BooleanCell(required=False)
    is_featured = BooleanCell(required=False)
    city = SingleLineField(required=False, max_length=80)
    country = CountryCell(required=False)
    latitude = NumberCell(required=False, min_value=-90, max_value=90)
    longitude = NumberCell(required=False, min_value=-180, max_value=180)


_CELLS_BY_COLUMN = OfferRowSerializer().get_fields()
REQUIRED_COLUMNS = [column for column, cell in _CELLS_BY_COLUMN.items() if cell.required]
OPTIONAL_COLUMNS = [column for column, cell in _CELLS_BY_COLUMN.items() if not cell.required]
COORDINATE_COLUMNS = ["latitude", "longitude"]
