import logging
from io import StringIO

import pytest
from django.core.management import call_command
from django.views.debug import ExceptionReporter

from curlew.loads.funding_cards import ADD_CARD_LIMIT
from curlew.loads.tests.helpers import create_funding_card, create_load, post_funding_card
from curlew.outbox.tasks import deliver_overdue_messages
from dev.fakes.funding_processor import (
    CARD_COLLECTION,
    INCORRECT_CVV,
    FakeFundingProcessor,
    SampleCard,
)
from dev.models import PartnerRecord

MASTERCARD_NUMBER = "5200828282828210"
AMEX_NUMBER = "378282246310005"


def list_funding_cards(api):
    return api.get("/api/v1/funding-cards").json()


def test_added_card_is_listed_by_brand_and_last_4_digits(api):
    card = create_funding_card(api)

    assert list_funding_cards(api) == [
        {"id": card["id"], "brand": "visa", "last4": "0193", "isDeclined": False}
    ]


@pytest.mark.parametrize(
    "number", ["4000 0000 0009 0193", "4000-0000-0009-0193", " 4000\u00a00000 00090193\n"]
)
def test_number_is_accepted_with_separators(api, number):
    assert post_funding_card(api, number).json()["last4"] == "0193"


@pytest.mark.parametrize("expiry", ["03/49", "3/49", "0349", "03 / 2049", "03-49"])
def test_expiry_is_accepted_in_common_notations(api, expiry):
    assert post_funding_card(api, expiry=expiry).status_code == 201


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("number", "4000 0000 0009 0194"),
        ("number", "4242"),
        ("number", "not a number"),
        ("expiry", "13/49"),
        ("expiry", "01/20"),
        ("cvv", "12"),
    ],
)
def test_invalid_detail_is_rejected_by_field(api, field_name, value):
    assert list(post_funding_card(api, **{field_name: value}).json()["fieldErrors"]) == [field_name]


def test_card_is_valid_through_its_expiry_month(api, clock):
    clock.move_to("2030-01-31T23:00:00+11:00")

    assert post_funding_card(api, expiry="01/30").status_code == 201


@pytest.mark.parametrize("number", [SampleCard.CREDIT, AMEX_NUMBER])
def test_only_visa_and_mastercard_debit_cards_are_saved(api, number):
    assert post_funding_card(api, number).json()["code"] == "card_not_supported"
    assert list_funding_cards(api) == []


def test_card_that_the_bank_does_not_recognise_is_declined(api):
    assert post_funding_card(api, cvv=INCORRECT_CVV).json()["code"] == "card_declined"


def test_adding_a_saved_number_replaces_the_saved_card(api):
    create_funding_card(api)

    renewed_card = create_funding_card(api)

    assert list_funding_cards(api) == [renewed_card]


def test_most_recently_charged_card_is_listed_first(api):
    visa_card = create_funding_card(api)
    create_funding_card(api, MASTERCARD_NUMBER)

    create_load(api, visa_card)

    assert list_funding_cards(api)[0] == visa_card


def test_list_runs_a_fixed_number_of_queries(api, django_assert_num_queries):
    create_funding_card(api)
    create_funding_card(api, MASTERCARD_NUMBER)

    with django_assert_num_queries(2):
        list_funding_cards(api)


def test_declined_attempts_are_throttled(api):
    for _ in range(ADD_CARD_LIMIT.max_attempts):
        post_funding_card(api, cvv=INCORRECT_CVV)

    assert post_funding_card(api).json()["code"] == "throttled"


def test_removed_card_is_not_listed(api):
    api.delete(f"/api/v1/funding-cards/{create_funding_card(api)['id']}")

    assert list_funding_cards(api) == []


def test_removed_card_is_deleted_at_the_processor(api):
    api.delete(f"/api/v1/funding-cards/{create_funding_card(api)['id']}")
    deliver_overdue_messages()

    assert PartnerRecord.objects.get(collection=CARD_COLLECTION).fields["is_deleted"]


def test_credentials_reach_no_table_or_log(api, caplog):
    caplog.set_level(logging.DEBUG)
    create_load(api, post_funding_card(api, MASTERCARD_NUMBER, expiry="11/48", cvv="737").json())

    database_dump = StringIO()
    call_command("dumpdata", stdout=database_dump)

    for secret in [MASTERCARD_NUMBER, '"11/48"', '"737"']:
        assert secret not in database_dump.getvalue() + caplog.text


def test_error_report_omits_the_card_number(api, monkeypatch):
    def raise_error(self, **arguments):
        raise RuntimeError

    monkeypatch.setattr(FakeFundingProcessor, "tokenize_card", raise_error)
    api.raise_request_exception = False

    response = post_funding_card(api, MASTERCARD_NUMBER)

    report = ExceptionReporter(response.wsgi_request, *response.exc_info).get_traceback_html()
    assert MASTERCARD_NUMBER not in report
