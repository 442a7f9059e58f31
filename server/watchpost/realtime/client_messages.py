"""The messages that a phone sends over its socket."""

import json
from typing import Any

from djangorestframework_camel_case.util import underscoreize
from rest_framework import serializers

from watchpost.realtime.events import EventTypeField
from watchpost.realtime.serializers import DeliveryKeySerializer

MAX_MESSAGE_LENGTH = 4096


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


# Instances are shared: validation keeps no state, and building a serializer costs more than it.
MESSAGE_SERIALIZERS: dict[str, serializers.Serializer[Any]] = {
    "authenticate": AuthenticateMessageSerializer(),
    "confirm": ConfirmMessageSerializer(),
    "ping": PingMessageSerializer(),
    "pong": PongMessageSerializer(),
}


def parse_message(text: str | None) -> dict[str, Any]:
    """Return the validated fields of a text frame, or raise `InvalidMessageError`."""
    if text is None or len(text) > MAX_MESSAGE_LENGTH:
        raise InvalidMessageError
    try:
        data = underscoreize(json.loads(text))
        message: dict[str, Any] = MESSAGE_SERIALIZERS[data["type"]].run_validation(data)
    except (ValueError, RecursionError, TypeError, KeyError, serializers.ValidationError) as error:
        raise InvalidMessageError from error
    return message
