from typing import Any

from rest_framework import serializers

from watchpost.realtime.choices import NoticeTopic

MAX_SEQUENCE = 2**31 - 1
MAX_CONFIRMATION_COUNT = 500


class NoticeSerializer(serializers.Serializer[Any]):
    topic = serializers.ChoiceField(NoticeTopic.choices)
    subject_id = serializers.UUIDField()
    sequence = serializers.IntegerField()
    title = serializers.CharField()
    body = serializers.CharField()


class DeliveryKeySerializer(serializers.Serializer[Any]):
    subject_id = serializers.UUIDField()
    sequence = serializers.IntegerField(min_value=1, max_value=MAX_SEQUENCE)


class ConfirmDeliveriesSerializer(serializers.Serializer[Any]):
    deliveries = serializers.ListField(
        child=DeliveryKeySerializer(), max_length=MAX_CONFIRMATION_COUNT
    )
