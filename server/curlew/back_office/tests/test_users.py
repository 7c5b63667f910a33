import pytest

from curlew.account_security.models import DocumentCheckWaiver
from curlew.back_office.tests.helpers import OPERATOR_EMAIL, list_records
from curlew.groups.tests.helpers import create_joined_group
from curlew.loads.tests.helpers import create_funding_card, create_load
from curlew.sends.tests.helpers import post_bank_send
from curlew.splits.tests.helpers import create_equal_split
from curlew.support.tests.helpers import post_case
from dev.testing.factories import create_user, fund_wallet
from dev.testing.purchases import create_card, start_paris_purchase

USERS_URL = "/admin/users/user/"
AUDIT_LOG_URL = "/admin/admin/logentry/"


def waive_document_check(operator_client, user, reason="Passed a video call"):
    url = f"{USERS_URL}{user.id}/actions/waive-document-check/"
    return operator_client.post(url, {"reason": reason})


@pytest.mark.parametrize("search_term", ["nguyễn", "MAI@example.com", "0491 570 006"])
def test_user_is_found_by_name_email_or_mobile(operator_client, other_user, search_term):
    user = create_user(legal_name="Nguyễn Thị Mai", email="mai@example.com", mobile="+61491570006")

    assert list_records(operator_client, f"{USERS_URL}?q={search_term}") == [user]


def test_operators_are_not_listed_as_users(operator_client):
    assert list_records(operator_client, USERS_URL) == []


def test_user_page_shows_balances(operator_client, user):
    fund_wallet(user, "1250", "EUR")

    assert "EUR 1,250.00" in operator_client.get(f"{USERS_URL}{user.id}/change/").text


def test_user_page_omits_the_document_number(operator_client, user):
    assert user.document_number not in operator_client.get(f"{USERS_URL}{user.id}/change/").text


def test_users_cannot_be_filtered_by_password_hash(operator_client):
    assert operator_client.get(f"{USERS_URL}?password__startswith=a").status_code == 400


def test_postings_are_listed_by_wallet(operator_client, user):
    fund_wallet(user, "100")
    fund_wallet(user, "30", "EUR")
    wallet = user.wallets.get(currency="EUR")

    [posting] = list_records(operator_client, f"/admin/ledger/posting/?wallet={wallet.id}")

    assert posting.amount == 30


def test_transaction_is_found_by_receipt_number(operator_client, user, other_user):
    fund_wallet(user, "100")
    fund_wallet(other_user, "100")
    transaction = user.transactions.get()

    url = f"/admin/ledger/transaction/?q={transaction.receipt_number}"

    assert list_records(operator_client, url) == [transaction]


def test_operator_waives_the_document_check(operator_client, user):
    waive_document_check(operator_client, user)

    assert DocumentCheckWaiver.objects.filter(user=user).exists()


def test_action_without_a_reason_is_rejected(operator_client, user):
    waive_document_check(operator_client, user, reason=" ")

    assert not DocumentCheckWaiver.objects.exists()


def test_audit_log_shows_who_did_what_and_why(operator_client, user):
    waive_document_check(operator_client, user)

    [entry] = list_records(operator_client, AUDIT_LOG_URL)

    assert (entry.user.email, entry.object_repr) == (OPERATOR_EMAIL, user.email)
    assert entry.change_message == "Allow reset without ID number: Passed a video call"


def test_markup_in_a_reference_stays_text(operator_client, user):
    fund_wallet(user, "100")
    user.transactions.update(reference="<b>x</b>")

    response = operator_client.get(
        f"/admin/ledger/transaction/{user.transactions.get().id}/change/"
    )

    assert "&lt;b&gt;x&lt;/b&gt;" in response.text


def test_transaction_page_omits_the_note(operator_client, user):
    fund_wallet(user, "10")
    transaction = user.transactions.get()
    transaction.note = "pregnancy"
    transaction.save()

    response = operator_client.get(f"/admin/ledger/transaction/{transaction.id}/change/")

    assert transaction.receipt_number in response.text
    assert "pregnancy" not in response.text


@pytest.mark.parametrize(("card_type", "is_shown"), [("virtual", True), ("physical", False)])
def test_user_page_omits_only_the_digits_that_activate_a_card(
    operator_client, user, card_type, is_shown
):
    create_card(user, type=card_type, state="ordered", last4="4821")

    page = operator_client.get(f"{USERS_URL}{user.id}/change/").text

    assert (">4821<" in page) == is_shown


@pytest.fixture
def record_links(operator_client, user, api, card, other_user, other_api):
    create_load(api, create_funding_card(api))
    post_bank_send(api, "10")
    create_equal_split(api, "90", [other_user.mobile])
    start_paris_purchase(card).settle_amount("20")
    create_joined_group(api, other_api)
    post_case(api)
    fund_wallet(other_user, "5")
    return operator_client.get(f"{USERS_URL}{user.id}/change/").context["record_links"]


def test_user_page_links_to_each_kind_of_record(record_links):
    assert {link.title for link in record_links} >= {
        "Bank payouts",
        "Bill splits",
        "Devices",
        "Funding cards",
        "Group members",
        "Loads",
        "Messages",
        "Notifications",
        "Payees",
        "Purchases",
        "Transactions",
    }


def test_each_link_lists_the_records_that_it_counts(operator_client, record_links):
    row_counts = [len(list_records(operator_client, link.url)) for link in record_links]

    assert row_counts == [link.row_count for link in record_links]


def test_devices_cannot_be_filtered_by_secret_hash(operator_client):
    assert operator_client.get("/admin/users/device/?secret_hash__startswith=a").status_code == 400


def test_transactions_cannot_be_filtered_by_note(operator_client):
    assert operator_client.get("/admin/ledger/transaction/?note__contains=a").status_code == 400
