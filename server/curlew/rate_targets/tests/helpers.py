def create_target(api, key=None, **overrides):
    body = {"fromCurrency": "AUD", "toCurrency": "EUR", "targetRate": "0.62"}
    return api.post_money_action("/api/v1/rate-targets", body | overrides, key)


def cancel_target(api, target):
    return api.post(f"/api/v1/rate-targets/{target['id']}/cancel")


def list_targets(api):
    return api.get("/api/v1/rate-targets").json()
