def request_quote(api, from_currency="AUD", to_currency="EUR", **amounts):
    body = {"fromCurrency": from_currency, "toCurrency": to_currency, **amounts}
    return api.post("/api/v1/quotes", body)


def create_quote(api, sell_amount, from_currency="AUD", to_currency="EUR"):
    return request_quote(api, from_currency, to_currency, sellAmount=sell_amount).json()


def confirm_swap(api, quote, key=None):
    return api.post_money_action("/api/v1/swaps", {"quoteId": quote["id"]}, key)
