from tests.shared_cases import load_case_table


def test_each_wallet_has_the_decimals_of_its_currency(api):
    wallets = api.get("/api/v1/wallets").json()

    decimal_places = {
        wallet["currency"]: len(wallet["balance"].partition(".")[2]) for wallet in wallets
    }
    assert decimal_places == load_case_table("currency_decimals")
