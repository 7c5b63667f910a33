import pytest

from curlew.groups.tests.helpers import (
    JACK,
    MIA,
    SAM,
    build_equal_shares,
    delete_expense,
    get_member,
    get_member_path,
    open_guest_link,
    post_expense,
    record_payment,
)


@pytest.fixture
def guest(group):
    return get_member(group, SAM)


def test_page_shows_the_balance_and_whom_to_pay(guest, expense):
    page_text = open_guest_link(guest).text

    assert "You owe</p>\n      <strong>AUD 30.00" in page_text
    assert "You pay Mia T." in page_text


def test_page_names_its_guest(guest):
    assert "Sam · This page updates" in open_guest_link(guest).text


def test_page_lists_only_the_expenses_of_the_guest(api, group, guest, expense):
    shares = build_equal_shares(group, MIA, JACK)
    post_expense(api, group, title="Paid by the guest", payer=SAM, shares=shares)
    post_expense(api, group, title="Birthday present", shares=shares)

    page_text = open_guest_link(guest).text

    assert "Dinner" in page_text
    assert "Paid by the guest" in page_text
    assert "Birthday present" not in page_text


def test_page_omits_a_deleted_expense(api, guest, expense):
    delete_expense(api, expense)

    assert "Dinner" not in open_guest_link(guest).text


def test_page_lists_the_payments_of_the_guest(api, group, guest, expense):
    record_payment(api, group, SAM, MIA, "30")

    assert "You paid Mia T." in open_guest_link(guest).text


def test_older_expenses_are_on_the_next_page(api, group, guest, expense, monkeypatch):
    monkeypatch.setattr("curlew.groups.guest_statements.GUEST_PAGE_SIZE", 1)
    post_expense(api, group, title="Taxi")

    assert "Dinner" not in open_guest_link(guest).text
    assert "Dinner" in open_guest_link(guest, page=2).text


def test_markup_in_a_title_stays_text(api, group, guest):
    post_expense(api, group, title="<b>x</b>")

    assert "&lt;b&gt;x&lt;/b&gt;" in open_guest_link(guest).text


@pytest.mark.parametrize(
    ("header", "value"),
    [
        ("Cache-Control", "no-store"),
        ("Referrer-Policy", "no-referrer"),
        ("X-Robots-Tag", "noindex"),
    ],
)
def test_link_is_not_leaked(guest, header, value):
    assert open_guest_link(guest).headers[header] == value


def test_revoked_link_is_not_found(api, group, guest):
    api.delete(f"{get_member_path(group, SAM)}/link")

    assert open_guest_link(guest).status_code == 404


def test_new_link_replaces_the_previous_one(api, group, guest):
    updated_group = api.post(f"{get_member_path(group, SAM)}/link").json()

    assert open_guest_link(guest).status_code == 404
    assert open_guest_link(get_member(updated_group, SAM)).status_code == 200


def test_removal_revokes_the_link(api, group, guest):
    api.delete(get_member_path(group, SAM))

    assert open_guest_link(guest).status_code == 404


def test_joined_member_cannot_be_given_a_link(api, group):
    assert api.post(f"{get_member_path(group, JACK)}/link").status_code == 409
