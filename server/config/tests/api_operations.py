"""The operations in openapi.yaml."""

from dataclasses import dataclass

import yaml
from django.conf import settings

SCHEMA = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_text())


def _get_properties(schema):
    """Return the fields of an object, or of the objects in an array."""
    if "$ref" in schema:
        return _get_properties(SCHEMA["components"]["schemas"][schema["$ref"].rpartition("/")[2]])
    if "items" in schema:
        return _get_properties(schema["items"])
    if "allOf" in schema:
        return _get_properties(*schema["allOf"])
    return schema.get("properties", {})


def _contains_uuid(schema):
    is_uuid = schema.get("items", schema).get("format") == "uuid"
    return is_uuid or any(map(_contains_uuid, _get_properties(schema).values()))


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    @property
    def is_public(self):
        return "security" not in self.definition

    def list_id_names(self):
        """Return the path parameters, and the query parameters and body fields with an id."""
        names = [
            parameter["name"]
            for parameter in self.definition.get("parameters", [])
            if parameter["in"] == "path" or _contains_uuid(parameter["schema"])
        ]
        for body in self.definition.get("requestBody", {}).get("content", {}).values():
            fields = _get_properties(body["schema"])
            names += [name for name, field in fields.items() if _contains_uuid(field)]
        return names


OPERATIONS = {
    definition["operationId"]: Operation(method, f"/api/v1{path}", definition)
    for path, definitions_by_method in SCHEMA["paths"].items()
    for method, definition in definitions_by_method.items()
}
