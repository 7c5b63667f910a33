from typing import Any

from django.db.models import Lookup


class InUuidArray(Lookup):
    """Equals `__in`, with the UUIDs as one parameter. `__in` is slow to prepare hundreds."""

    prepare_rhs = False

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, Any]:
        column, parameters = self.process_lhs(compiler, connection)
        return f"{column} = ANY(%s::uuid[])", [*parameters, list(self.rhs)]
