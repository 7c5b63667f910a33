"""Writes offers in bulk: all of them or none, in constant memory."""

import uuid
from collections.abc import Collection, Iterable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import date
from operator import attrgetter
from typing import Any, NamedTuple

from django.db import connection
from django.db.backends.utils import CursorWrapper
from django.db.transaction import atomic

from curlew.core.batches import split_into_batches
from curlew.core.search import normalize_search_text
from curlew.offers.errors import describe_row
from curlew.offers.geocoding import infer_country
from curlew.offers.models import Offer
from curlew.offers.proximity import Coordinates, convert_to_position
from curlew.offers.summaries import rebuild_summaries
from curlew.offers.words import build_city_key, build_search_text

OFFER_ID_NAMESPACE = uuid.UUID("6f1d5c0e-4b7a-4f43-9a55-0c2f8f6b7d21")
BATCH_SIZE = 1000
MAX_LISTED_ROW_COUNT = 100

COLUMNS = [field.name for field in Offer._meta.fields if not field.generated]
COLUMN_LIST = ", ".join(COLUMNS)

FIND_DUPLICATES_SQL = """
    SELECT min(partner_offer_id), array_agg(row_number ORDER BY row_number)
    FROM staged_offer GROUP BY id HAVING count(*) > 1 ORDER BY min(row_number)
"""
COUNT_STAGED_SQL = """
    SELECT
        count(*) FILTER (WHERE staged_offer.expires_at < %(today)s),
        count(*) FILTER (WHERE staged_offer.expires_at >= %(today)s AND offers_offer.id IS NULL),
        count(offers_offer.id) FILTER (WHERE staged_offer.expires_at >= %(today)s)
    FROM staged_offer LEFT JOIN offers_offer USING (id)
"""
IS_STORED_SQL = "EXISTS (SELECT FROM offers_offer WHERE id = staged_offer.id)"
FIND_EXPIRED_SQL = f"""
    SELECT row_number, partner_offer_id, expires_at, {IS_STORED_SQL}
    FROM staged_offer WHERE expires_at < %(today)s ORDER BY row_number LIMIT %(limit)s
"""
# Rows are locked in id order, so concurrent imports cannot deadlock. An expired row only updates.
UPSERT_SQL = """
    WITH written_offer AS (
        INSERT INTO offers_offer ({all_columns})
        SELECT {all_columns} FROM staged_offer
        WHERE expires_at >= %(today)s OR {is_stored} ORDER BY id
        ON CONFLICT (id) DO UPDATE SET ({updated_columns}) = ({new_values})
        WHERE ({old_values}) IS DISTINCT FROM ({new_values})
        RETURNING expires_at
    )
    SELECT count(*) FROM written_offer WHERE expires_at >= %(today)s
"""

# `(row_number, offer)`. Error messages cite the row number.
NumberedOffer = tuple[int, Offer]


class ExpiredRow(NamedTuple):
    row_number: int
    offer_id: str
    expires_at: date
    is_stored: bool


@dataclass(frozen=True)
class UpsertResult:
    """An expired row counts only toward `expired_count`."""

    added_count: int
    updated_count: int
    unchanged_count: int
    expired_count: int
    # The first MAX_LISTED_ROW_COUNT.
    expired_rows: list[ExpiredRow]


def set_derived_fields(offer: Offer) -> None:
    offer.search_text = build_search_text(
        f"{offer.title} {offer.partner} {offer.category} {offer.city}"
    )
    offer.city_key = build_city_key(offer.city)
    offer.inferred_country = infer_country(position=offer.position, city_key=offer.city_key)


def build_offer_id(partner: str, partner_offer_id: str) -> uuid.UUID:
    return uuid.uuid5(OFFER_ID_NAMESPACE, f"{normalize_search_text(partner)}\n{partner_offer_id}")


def build_offer(
    *, latitude: float | None = None, longitude: float | None = None, **fields: Any
) -> Offer:
    """Return an unsaved Offer with `fields`, and the id and position that they imply."""
    offer = Offer(**fields)
    offer.id = build_offer_id(offer.partner, offer.partner_offer_id)
    if latitude is not None and longitude is not None:
        offer.position = convert_to_position(Coordinates(latitude, longitude))
        # An offset below one metre makes each distance unique, as cursor pagination requires.
        offer.position[0] += offer.id.int / 2**128
    return offer


def _copy_offers(cursor: CursorWrapper, offers: Iterator[NumberedOffer]) -> None:
    get_column_values = attrgetter(*COLUMNS)
    # One COPY per batch, because iterating `offers` runs queries on the same connection.
    for batch in split_into_batches(offers, BATCH_SIZE):
        with cursor.copy(f"COPY staged_offer (row_number, {COLUMN_LIST}) FROM STDIN") as copy:
            for row_number, offer in batch:
                set_derived_fields(offer)
                copy.write_row([row_number, *get_column_values(offer)])


@contextmanager
def stage_offers(offers: Iterable[NumberedOffer]) -> Iterator[CursorWrapper]:
    """Copy `offers` to the temporary table `staged_offer`, and yield a cursor that can read it."""
    with connection.cursor() as cursor:
        cursor.execute(
            "CREATE TEMPORARY TABLE staged_offer AS "
            f"SELECT 0 AS row_number, {COLUMN_LIST} FROM offers_offer WITH NO DATA"
        )
        try:
            _copy_offers(cursor, iter(offers))
            yield cursor
        finally:
            cursor.execute("DROP TABLE staged_offer")


def list_duplicate_errors(cursor: CursorWrapper) -> list[str]:
    cursor.execute(FIND_DUPLICATES_SQL)
    return [
        f"{describe_row(first_number, offer_id)}: repeated in "
        f"{', '.join(f'row {number}' for number in other_numbers)}."
        for offer_id, (first_number, *other_numbers) in cursor.fetchall()
    ]


def _build_upsert_sql(kept_fields: Collection[str]) -> str:
    columns = [column for column in COLUMNS if column not in kept_fields]
    return UPSERT_SQL.format(
        all_columns=COLUMN_LIST,
        is_stored=IS_STORED_SQL,
        updated_columns=", ".join(columns),
        old_values=", ".join(f"offers_offer.{column}" for column in columns),
        new_values=", ".join(f"excluded.{column}" for column in columns),
    )


def publish_staged_offers(
    cursor: CursorWrapper, *, today: date, kept_fields: Collection[str] = ()
) -> UpsertResult:
    """Add or update the staged offers in one statement, which updates none of `kept_fields`."""
    parameters: dict[str, Any] = {"today": today, "limit": MAX_LISTED_ROW_COUNT}
    cursor.execute(COUNT_STAGED_SQL, parameters)
    expired_count, added_count, stored_count = cursor.fetchone()
    cursor.execute(FIND_EXPIRED_SQL, parameters)
    expired_rows = [ExpiredRow(*row) for row in cursor.fetchall()]
    with atomic():
        cursor.execute(_build_upsert_sql(kept_fields), parameters)
        (written_count,) = cursor.fetchone()
        rebuild_summaries()
    # Until autovacuum runs, queries would be planned for the table's former size.
    cursor.execute("ANALYZE offers_offer")
    updated_count = written_count - added_count
    return UpsertResult(
        added_count=added_count,
        updated_count=updated_count,
        unchanged_count=stored_count - updated_count,
        expired_count=expired_count,
        expired_rows=expired_rows,
    )


def upsert_offers(*, offers: Iterable[NumberedOffer]) -> UpsertResult:
    """Add or replace `offers`, which must be valid and distinct. Expired ones are added too."""
    with stage_offers(offers) as cursor:
        return publish_staged_offers(cursor, today=date.min)
