"""The messages that a phone sends over its socket."""

import json
from functools import lru_cache
from typing import Any

from djangorestframework_camel_case.util import camel_to_underscore
from rest_framework import serializers

from watchpost.core.shared_serializers import validate_data
from watchpost.realtime.events import EventTypeField
from watchpost.realtime.serializers import DeliveryKeySerializer

MAX_MESSAGE_LENGTH = 4096
INVALID_MESSAGE_ERRORS = (
    ValueError,
    RecursionError,
    AttributeError,
    TypeError,
    KeyError,
    serializers.ValidationError,
)

# Messages are flat and share a few keys, whose conversion would dominate the cost of parsing.
_convert_key = lru_cache(maxsize=32)(camel_to_underscore)


class InvalidMessageError(Exception):
    pass


class AuthenticateMessageSerializer(serializers.Serializer[Any]):
    type = EventTypeField("authenticate")
    access_token = serializers.CharField()
    device_token = serializers.UUIDField()


class ConfirmMessageSerializer(DeliveryKeySerializer):
    type = EventTypeField("confirm")


class PingMessageSerializer(serializers.Serializer[Any]):
    type = EventTypeField("ping")


class PongMessageSerializer(serializers.Serializer[Any]):
    type = EventTypeField("pong")


MESSAGE_SERIALIZERS: dict[str, type[serializers.Serializer[Any]]] = {
    "authenticate": AuthenticateMessageSerializer,
    "confirm": ConfirmMessageSerializer,
    "ping": PingMessageSerializer,
    "pong": PongMessageSerializer,
}


def parse_message(text: str | None) -> dict[str, Any]:
    """Return the validated fields of a text frame, or raise `InvalidMessageError`."""
    if text is None or len(text) > MAX_MESSAGE_LENGTH:
        raise InvalidMessageError
    try:
        data = {_convert_key(key): value for key, value in json.loads(text).items()}
        return validate_data(MESSAGE_SERIALIZERS[data["type"]], data)
    except INVALID_MESSAGE_ERRORS as error:
        raise InvalidMessageError from error
