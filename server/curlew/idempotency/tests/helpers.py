def post_cancellation(api, key):
    return api.post(f"/api/v1/idempotency-keys/{key}/cancel")
