from typing import Any

from rest_framework import serializers

from watchpost.core.fields import OrganisationRelatedField
from watchpost.core.search import MAX_SEARCH_LENGTH
from watchpost.musters.choices import RollStatus
from watchpost.sites.models import Site

MAX_CODE_LENGTH = 200


class MusterQuerySerializer(serializers.Serializer[Any]):
    site_id = serializers.UUIDField(required=False)


class RollQuerySerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(RollStatus.choices, default=RollStatus.MISSING)
    search = serializers.CharField(required=False, allow_blank=True, max_length=MAX_SEARCH_LENGTH)


class StartMusterSerializer(serializers.Serializer[Any]):
    site_id = OrganisationRelatedField(source="site", queryset=Site.objects.unarchived())


class MarkPresentSerializer(serializers.Serializer[Any]):
    at = serializers.DateTimeField(help_text="The device's time of the action.")


class MusterCheckInSerializer(MarkPresentSerializer):
    code = serializers.CharField(required=False, max_length=MAX_CODE_LENGTH)


class SiteCheckInSerializer(MarkPresentSerializer):
    site_id = OrganisationRelatedField(source="site", queryset=Site.objects.all())
