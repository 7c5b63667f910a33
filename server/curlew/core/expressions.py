from typing import Any, Self

from django.db.models import Value


class Constant(Value):
    """A Value for hot paths. It refers to no column, so it skips the copy that resolving makes.

    Pass a shared `output_field`; without one, Django constructs a field for every statement.
    """

    def resolve_expression(self, *args: Any, **kwargs: Any) -> Self:
        return self
