def post_dispute(api, transaction_id, **fields):
    body = {"reason": "wrong_amount"} | fields
    body_format = "multipart" if "attachments" in body else "json"
    return api.post(f"/api/v1/transactions/{transaction_id}/dispute", body, format=body_format)
