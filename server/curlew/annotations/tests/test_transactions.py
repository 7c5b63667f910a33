from concurrent.futures import ThreadPoolExecutor, wait

import pytest
from django.db import connection
from django.db.transaction import atomic

from curlew.annotations.tests.helpers import (
    get_purchase_path,
    get_subject,
    patch_annotation,
    post_receipt,
)
from curlew.ledger.models import MAX_NOTE_LENGTH
from curlew.splits.tests.helpers import create_equal_split, pay_share, split_purchase
from curlew.transaction_history.tests.helpers import list_rows, list_values
from dev.testing.factories import fund_wallet
from dev.testing.purchases import PARIS_RESTAURANT, start_paris_purchase
from dev.testing.records import count_queries

LOCK_WAIT_SECONDS = 0.5


def get_latest_path(api, **query):
    return f"/transactions/{list_values(api, 'id', **query)[0]}"


def get_aud_row(api, user):
    wallet_id = user.wallets.get(currency="AUD").id
    return list_rows(api, walletId=wallet_id, kind="card_purchase")[0]


def run_during_transaction(first_write, second_write):
    """Start `second_write` on another connection while `first_write` is uncommitted."""

    def run_second_write():
        try:
            second_write()
        finally:
            connection.close()

    with ThreadPoolExecutor() as executor, atomic():
        first_write()
        future = executor.submit(run_second_write)
        wait([future], timeout=LOCK_WAIT_SECONDS)
    future.result()


def test_list_row_has_the_annotation(api, purchase_path):
    patch_annotation(api, purchase_path, note="Client dinner", isWork=True)
    post_receipt(api, purchase_path)

    [row] = list_rows(api, kind="card_purchase")

    assert (row["note"], row["isWork"], row["receiptCount"]) == ("Client dinner", True, 1)


def test_receipts_add_no_query_to_a_list(api, purchase_path):
    expected_count = count_queries(list_rows, api=api)

    post_receipt(api, purchase_path)

    assert count_queries(list_rows, api=api) == expected_count


def test_search_finds_a_saved_note(api, purchase_path):
    patch_annotation(api, purchase_path, note="Client dinner")

    assert list_values(api, "note", search="client") == ["Client dinner"]


def test_omitted_field_keeps_its_value(api, purchase_path):
    patch_annotation(api, purchase_path, note="Client dinner")

    assert patch_annotation(api, purchase_path, isWork=True).json()["note"] == "Client dinner"


def test_empty_note_removes_the_note(api, purchase_path):
    patch_annotation(api, purchase_path, note="Client dinner")

    patch_annotation(api, purchase_path, note="")

    assert get_subject(api, purchase_path)["note"] is None


def test_note_is_stored_as_one_line(api, purchase_path):
    response = patch_annotation(api, purchase_path, note=" Client\n\u202edinner ")

    assert response.json()["note"] == "Client dinner"


def test_note_over_the_limit_is_rejected(api, purchase_path):
    response = patch_annotation(api, purchase_path, note="a" * (MAX_NOTE_LENGTH + 1))

    assert response.json()["fieldErrors"] == {"note": ["Keep it to 500 characters."]}


def test_category_filter_follows_the_own_category(api, purchase_path):
    patch_annotation(api, purchase_path, category="drinks")

    assert list_values(api, "merchantCategory", category="drinks") == ["food"]
    assert list_rows(api, category="food") == []


def test_own_category_does_not_remove_cashback(api, card, purchase):
    dinner = start_paris_purchase(card)
    dinner.send_event("authorization", "40")
    patch_annotation(api, get_purchase_path(dinner), category="other")

    dinner.send_event("capture", "40")

    assert get_subject(api, get_purchase_path(dinner))["cashback"]["amountAUD"] == "1.32"


def test_own_category_does_not_earn_cashback(api, card, purchase):
    shoes = start_paris_purchase(card, merchant=PARIS_RESTAURANT | {"mcc": "5661"})
    shoes.send_event("authorization", "40")
    patch_annotation(api, get_purchase_path(shoes), category="food")

    shoes.send_event("capture", "40")

    assert get_subject(api, get_purchase_path(shoes))["cashback"] is None


def test_cash_withdrawal_rejects_a_category(api, card, purchase):
    withdrawal = start_paris_purchase(card, merchant=PARIS_RESTAURANT | {"mcc": "6011"})
    withdrawal.settle_amount("20")

    response = patch_annotation(api, get_purchase_path(withdrawal), category="food")

    assert list(response.json()["fieldErrors"]) == ["category"]


def test_load_takes_a_note(api, purchase):
    response = patch_annotation(api, get_latest_path(api, kind="load"), note="From Mum")

    assert response.json()["note"] == "From Mum"


def test_load_rejects_a_work_tag(api, purchase):
    response = patch_annotation(api, get_latest_path(api, kind="load"), isWork=True)

    assert response.json()["code"] == "not_spending"


def test_declined_purchase_rejects_a_receipt(api, card):
    start_paris_purchase(card).send_event("authorization", "5000")

    response = post_receipt(api, get_latest_path(api, state="declined"))

    assert response.json()["code"] == "not_spending"


def test_paid_share_takes_a_work_tag_and_a_category(api, user, other_api, purchase):
    split = create_equal_split(other_api, "60", [user.mobile]).json()
    pay_share(api, split["shares"][1])

    patch_annotation(api, get_latest_path(api, kind="split_payment"), isWork=True, category="food")

    [row] = list_rows(api, kind="split_payment")
    assert (row["isWork"], row["category"]) == (True, "food")


def test_paid_share_starts_with_the_category_of_the_purchase(api, other_user, other_api, purchase):
    fund_wallet(other_user, "20", "EUR")
    split = split_purchase(api, purchase, "40", [other_user.mobile], currency="EUR").json()
    pay_share(other_api, split["shares"][1])

    assert list_values(other_api, "kind", category="food") == ["split_payment"]


def test_new_refund_has_only_the_category_of_its_purchase(api, purchase, purchase_path):
    patch_annotation(api, purchase_path, note="Client dinner", isWork=True, category="drinks")

    purchase.send_event("refund", "10")

    [row] = list_rows(api, kind="refund")
    assert (row["category"], row["note"], row["isWork"]) == ("drinks", None, False)


def test_earlier_refund_follows_the_category_of_its_purchase(api, purchase, purchase_path):
    purchase.send_event("refund", "10")

    patch_annotation(api, purchase_path, category="drinks")

    assert list_values(api, "category", kind="refund") == ["drinks"]


def test_new_child_row_copies_the_annotation(api, user, purchase, purchase_path):
    patch_annotation(api, purchase_path, note="Client dinner", category="drinks")

    purchase.send_event("capture", "5")

    row = get_aud_row(api, user)
    assert (row["note"], row["category"]) == ("Client dinner", "drinks")


def test_write_to_a_child_row_changes_both_rows(api, user, purchase, purchase_path):
    purchase.send_event("capture", "5")

    patch_annotation(api, f"/transactions/{get_aud_row(api, user)['id']}", note="With the tip")

    assert get_subject(api, purchase_path)["note"] == "With the tip"
    assert get_aud_row(api, user)["note"] == "With the tip"


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("order", [("note", "capture"), ("capture", "note")])
def test_concurrent_note_and_issuer_event_are_both_stored(api, purchase, purchase_path, order):
    writes = {
        "note": lambda: patch_annotation(api, purchase_path, note="Client dinner"),
        "capture": lambda: purchase.send_event("capture", "5"),
    }

    run_during_transaction(*(writes[name] for name in order))

    detail = get_subject(api, purchase_path)
    assert (detail["note"], detail["localAmount"]) == ("Client dinner", "45.00")
