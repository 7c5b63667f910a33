from django.db import connection


def post_cancellation(api, key):
    return api.post(f"/api/v1/idempotency-keys/{key}/cancel")


def post_with_key(client, path, body=None, key="key-1", **options):
    return client.post(f"/api/v1{path}", body, headers={"Idempotency-Key": key}, **options)


def read_stored_text():
    """Return every record as PostgreSQL stores it."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT * FROM idempotency_idempotencyrecord")
        return str(cursor.fetchall())
