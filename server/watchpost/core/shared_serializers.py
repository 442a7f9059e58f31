"""One instance of each serializer per process, for those that read no context.

Building a serializer's fields costs several times as much as using them.
"""

from functools import cache
from typing import Any

from rest_framework.serializers import Serializer


def serialize_instance(serializer_class: type[Serializer[Any]], instance: object) -> dict[str, Any]:
    return _get_serializer(serializer_class).to_representation(instance)


def validate_data(serializer_class: type[Serializer[Any]], data: object) -> dict[str, Any]:
    validated_data: dict[str, Any] = _get_serializer(serializer_class).run_validation(data)
    return validated_data


@cache
def _get_serializer(serializer_class: type[Serializer[Any]]) -> Serializer[Any]:
    return serializer_class()
