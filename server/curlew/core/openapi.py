from typing import Any

from drf_spectacular.openapi import AutoSchema
from drf_spectacular.plumbing import get_lib_doc_excludes

from curlew.core.serializers import ErrorSerializer, OutputSerializer
from curlew.core.views import FileView, PublicView


def list_undocumented_base_classes() -> list[type]:
    return [*get_lib_doc_excludes(), FileView, OutputSerializer, PublicView]  # type: ignore[no-untyped-call]


class ApiSchema(AutoSchema):
    """Adds the shared error body to every operation as its default response."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            error_component = self.resolve_serializer(ErrorSerializer, "response")
            operation["responses"]["default"] = {
                "description": "The request was rejected.",
                "content": {"application/json": {"schema": error_component.ref}},
            }
        return operation
