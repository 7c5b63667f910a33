def list_rows(api, **query):
    return api.get("/api/v1/transactions", query).json()["results"]


def list_values(api, field_name, **query):
    return [row[field_name] for row in list_rows(api, **query)]


def get_latest_detail(api, **query):
    transaction_id = list_values(api, "id", **query)[0]
    return api.get(f"/api/v1/transactions/{transaction_id}").json()
