"""Request bodies and query parameters of the visitor routes."""

from datetime import datetime, timedelta
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from watchpost.core.fields import OrganisationRelatedField
from watchpost.core.search import MAX_SEARCH_LENGTH
from watchpost.core.text_fields import LineField, PhoneNumberField
from watchpost.sites.models import Site
from watchpost.visitors.choices import VisitorView
from watchpost.visitors.models import MAX_NAME_LENGTH, MAX_PURPOSE_LENGTH, MAX_REASON_LENGTH

# Allows for a form that stayed open, and for a slow device clock.
MAX_PAST_OFFSET = timedelta(hours=1)
MAX_FUTURE_OFFSET = timedelta(days=365)


class RegisterWalkInSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    site_id = OrganisationRelatedField(source="site", queryset=Site.objects.unarchived())
    name = LineField(max_length=MAX_NAME_LENGTH)
    phone = PhoneNumberField(allow_blank=True, required=False)
    host = LineField(max_length=MAX_NAME_LENGTH)
    purpose = LineField(max_length=MAX_PURPOSE_LENGTH)


class RequestVisitSerializer(RegisterWalkInSerializer):
    expected_at = serializers.DateTimeField()

    def validate_expected_at(self, expected_at: datetime) -> datetime:
        now = timezone.now()
        if expected_at < now - MAX_PAST_OFFSET:
            raise serializers.ValidationError("That time has passed. Choose a later one.")
        if expected_at > now + MAX_FUTURE_OFFSET:
            raise serializers.ValidationError("Choose a time within the next year.")
        return expected_at


class RejectVisitorSerializer(serializers.Serializer[Any]):
    reason = LineField(
        max_length=MAX_REASON_LENGTH,
        error_messages=dict.fromkeys(["blank", "null", "required"], "Give a reason."),
    )


class OwnRequestsQuerySerializer(serializers.Serializer[Any]):
    search = serializers.CharField(max_length=MAX_SEARCH_LENGTH, allow_blank=True, required=False)


class SiteQuerySerializer(serializers.Serializer[Any]):
    site_id = serializers.UUIDField()


class VisitorListQuerySerializer(SiteQuerySerializer, OwnRequestsQuerySerializer):
    view = serializers.ChoiceField(VisitorView.choices)
