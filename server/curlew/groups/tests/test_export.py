import csv
import io
from decimal import Decimal

from curlew.groups.tests.helpers import (
    JACK,
    MIA,
    SAM,
    build_equal_shares,
    delete_expense,
    get_balances,
    post_expense,
    post_group,
    record_payment,
    reject_payment,
)


def export_rows(api, group):
    response = api.get(f"/api/v1/groups/{group['id']}/export")
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"))))


def test_expense_row_has_its_local_amount_rate_and_effect_on_each_member(api, group):
    post_expense(api, group, title="一蘭", amount="9000", currency="JPY", payer=SAM)

    assert export_rows(api, group)[0] == {
        "Date": "2027-01-05",
        "Type": "Expense",
        "Title": "一蘭",
        "Category": "Food",
        "Paid by": SAM,
        "Paid to": "",
        "Method": "Cash",
        "Amount": "9000",
        "Currency": "JPY",
        "Units per AUD": "100",
        "Amount (AUD)": "90.00",
        MIA: "-30.00",
        JACK: "-30.00",
        SAM: "60.00",
    }


def test_unaffected_member_has_a_zero_cell(api, group):
    post_expense(api, group, shares=build_equal_shares(group, MIA))

    row = export_rows(api, group)[0]

    assert (row[MIA], row[JACK]) == ("0.00", "0.00")


def test_member_columns_sum_to_the_balances(api, group, expense):
    delete_expense(api, post_expense(api, group).json())
    record_payment(api, group, SAM, MIA, "10")
    reject_payment(api, record_payment(api, group, JACK, MIA, "5").json())

    *rows, balance_row = export_rows(api, group)

    for name, balance in get_balances(api, group).items():
        assert str(sum(Decimal(row[name]) for row in rows)) == balance_row[name] == balance


def test_formulas_in_titles_and_names_stay_text(api):
    group = post_group(api, [{"name": "@Sam"}]).json()
    post_expense(api, group, title="=1+1", payer="@Sam")

    row = export_rows(api, group)[0]

    assert (row["Title"], row["Paid by"], list(row)[-1]) == ("'=1+1", "'@Sam", "'@Sam")
