ROW = {
    "offer_id": "007",
    "partner": "Café Lumière",
    "title": "Second coffee free",
    "category": "food",
    "audience": "all",
    "expires_at": "2047-03-31",
    "code": "COFFEE",
}


def build_csv(*row_overrides):
    rows = [ROW | overrides for overrides in row_overrides]
    return "".join(f"{','.join(cells)}\n" for cells in [rows[0], *(row.values() for row in rows)])


def build_distinct_rows(row_count, **overrides):
    return [{"offer_id": str(index), **overrides} for index in range(row_count)]


CLEAN_CSV = build_csv({})
