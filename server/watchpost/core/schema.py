"""Hooks that shape the OpenAPI file."""

from typing import Any

from django.db.models import TextChoices
from drf_spectacular.plumbing import ResolvedComponent, get_lib_doc_excludes
from drf_spectacular.settings import spectacular_settings

from watchpost.core.views import OrganisationViewSet, PublicViewSet

Schema = dict[str, Any]

API_ERROR_SCHEMA = {
    "type": "object",
    "properties": {
        "code": {"type": "string"},
        "message": {"type": "string"},
        "fieldErrors": {
            "type": "object",
            "additionalProperties": {"type": "array", "items": {"type": "string"}},
        },
    },
}


def add_error_responses(result: Schema, generator: Any, **kwargs: Any) -> Schema:
    component = ResolvedComponent(
        name="ApiError", type=ResolvedComponent.SCHEMA, schema=API_ERROR_SCHEMA, object="ApiError"
    )
    generator.registry.register_on_missing(component)
    result["components"] = generator.registry.build({})
    for operations in result["paths"].values():
        for operation in operations.values():
            operation["responses"]["default"] = {
                "description": "An error",
                "content": {"application/json": {"schema": component.ref}},
            }
    return result


def require_response_fields(result: Schema, **kwargs: Any) -> Schema:
    """Mark every response field as required: an empty one is null, never absent."""
    for name, schema in result["components"]["schemas"].items():
        if "properties" in schema and not name.endswith("Request"):
            schema["required"] = sorted(schema["properties"])
    return result


def name_enums(result: Schema, **kwargs: Any) -> Schema:
    """Name each enum component after the TextChoices class that declares its values."""
    spectacular_settings.ENUM_NAME_OVERRIDES.update(
        (choices.__name__, choices)
        for choices in TextChoices.__subclasses__()
        if choices.__module__.startswith("watchpost.")
    )
    return result


def list_undocumented_classes() -> list[type]:
    return [*get_lib_doc_excludes(), OrganisationViewSet, PublicViewSet]
