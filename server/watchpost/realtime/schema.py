"""Adds the socket's payloads to the OpenAPI file, from which the app generates its types."""

from typing import Any

from drf_spectacular.extensions import OpenApiSerializerFieldExtension
from drf_spectacular.generators import SchemaGenerator
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.settings import spectacular_settings
from drf_spectacular.utils import PolymorphicProxySerializer
from rest_framework.views import APIView

from watchpost.realtime.client_messages import MESSAGE_SERIALIZERS
from watchpost.realtime.events import EventTypeField, event_serializer_classes


class EventTypeFieldExtension(OpenApiSerializerFieldExtension):
    target_class = EventTypeField

    def map_serializer_field(self, auto_schema: AutoSchema, direction: str) -> dict[str, Any]:
        return {"type": "string", "const": self.target.event_type}


def add_socket_components(
    result: dict[str, Any], generator: SchemaGenerator, **kwargs: object
) -> dict[str, Any]:
    """Post-processing hook. It must precede the enum and camelCase hooks."""
    view = APIView()
    view.request = None  # type: ignore[assignment]
    inspector = AutoSchema()
    inspector.view = view
    inspector.registry = generator.registry
    unions: dict[str, list[Any]] = {
        "ServerEvent": event_serializer_classes,
        "ClientMessage": list(MESSAGE_SERIALIZERS.values()),
    }
    for name, members in unions.items():
        union = PolymorphicProxySerializer(name, members, resource_type_field_name="type")
        inspector.resolve_serializer(union, "response")
    result["components"] = generator.registry.build(spectacular_settings.APPEND_COMPONENTS)
    return result
