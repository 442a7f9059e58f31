"""The events that the server sends over a socket, and the registry that documents them."""

import json
from collections.abc import Mapping
from typing import Any

from djangorestframework_camel_case.util import camelize
from rest_framework import serializers
from rest_framework.utils.encoders import JSONEncoder

from watchpost.core.shared_serializers import serialize_instance
from watchpost.realtime.serializers import NoticeSerializer

Event = Mapping[str, Any]


class EventTypeField(serializers.CharField):
    """The constant `type` that discriminates the unions of socket events and messages."""

    def __init__(self, event_type: str) -> None:
        super().__init__()
        self.event_type = event_type

    def get_attribute(self, instance: object) -> str:
        return self.event_type

    def to_representation(self, value: object) -> str:
        return self.event_type


# A subclass declares `type = EventTypeField(...)`.
class EventSerializer(serializers.Serializer[Any]):
    @classmethod
    def build_event(cls, **fields: object) -> Event:
        return serialize_instance(cls, fields)


event_serializer_classes: list[type[EventSerializer]] = []


def register_event(serializer_class: type[EventSerializer]) -> None:
    """Add an event to the OpenAPI file's `ServerEvent` union. Call it in `AppConfig.ready()`."""
    event_serializer_classes.append(serializer_class)


def encode_event(event: Event) -> str:
    return json.dumps(camelize(event), cls=JSONEncoder, separators=(",", ":"))


class ReadyEventSerializer(EventSerializer):
    type = EventTypeField("ready")


class PingEventSerializer(EventSerializer):
    type = EventTypeField("ping")


class PongEventSerializer(EventSerializer):
    type = EventTypeField("pong")


class AccountUpdateEventSerializer(EventSerializer):
    type = EventTypeField("account:update")


class NoticeEventSerializer(EventSerializer):
    type = EventTypeField("notice")
    notice = NoticeSerializer()


READY_TEXT = encode_event(ReadyEventSerializer.build_event())
PING_TEXT = encode_event(PingEventSerializer.build_event())
PONG_TEXT = encode_event(PongEventSerializer.build_event())
ACCOUNT_UPDATE_TEXT = encode_event(AccountUpdateEventSerializer.build_event())
