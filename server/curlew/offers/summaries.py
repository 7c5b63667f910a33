"""Aggregates of the catalogue, stored so that reading them does not depend on its size."""

from django.db import connection
from django.db.transaction import atomic

from curlew.core.advisory_locks import acquire_transaction_lock

REBUILD_SQL = """
    DELETE FROM offers_offercount;
    INSERT INTO offers_offercount (audience, expires_at, offer_count)
    SELECT audience, expires_at, count(*) FROM offers_offer GROUP BY 1, 2;

    DELETE FROM offers_offercity;
    INSERT INTO offers_offercity (key, country, name, offer_count, expires_at)
    SELECT city_key, coalesce(nullif(country, ''), inferred_country),
        mode() WITHIN GROUP (ORDER BY city), count(*), max(expires_at)
    FROM offers_offer WHERE city_key <> '' GROUP BY 1, 2;
"""


@atomic
def rebuild_summaries() -> None:
    """Recompute OfferCount and OfferCity. Call it after offers are added or changed."""
    acquire_transaction_lock("offer_summaries")
    with connection.cursor() as cursor:
        cursor.execute(REBUILD_SQL)
