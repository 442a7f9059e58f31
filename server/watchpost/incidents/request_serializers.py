"""Request body and query serializers for incidents."""

from typing import Any

from rest_framework import serializers

from watchpost.core.fields import OrganisationRelatedField
from watchpost.core.search import MAX_SEARCH_LENGTH
from watchpost.core.text_fields import LineField
from watchpost.incidents.choices import (
    IncidentCategory,
    IncidentScope,
    IncidentSeverity,
    IncidentStatusFilter,
)
from watchpost.incidents.models import (
    MAX_DESCRIPTION_LENGTH,
    MAX_NOTE_LENGTH,
    MAX_WITNESS_COUNT,
    MAX_WITNESS_TEXT_LENGTH,
)
from watchpost.sites.models import Site


class AddWitnessSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = LineField(max_length=MAX_WITNESS_TEXT_LENGTH)
    contact = LineField(max_length=MAX_WITNESS_TEXT_LENGTH, allow_blank=True, required=False)


class FileIncidentSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    # Archived sites are accepted, because a queued report can arrive days late.
    site_id = OrganisationRelatedField(source="site", queryset=Site.objects.all())
    category = serializers.ChoiceField(IncidentCategory.choices)
    severity = serializers.ChoiceField(IncidentSeverity.choices)
    description = serializers.CharField(max_length=MAX_DESCRIPTION_LENGTH)
    created_at = serializers.DateTimeField(required=False)
    witnesses = serializers.ListField(
        child=AddWitnessSerializer(), max_length=MAX_WITNESS_COUNT, required=False
    )
    alert_id = serializers.UUIDField(required=False, allow_null=True)


class AddNoteSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    text = serializers.CharField(max_length=MAX_NOTE_LENGTH)


class AssignIncidentSerializer(serializers.Serializer[Any]):
    assignee_id = serializers.UUIDField()


class SearchQuerySerializer(serializers.Serializer[Any]):
    search = serializers.CharField(max_length=MAX_SEARCH_LENGTH, allow_blank=True, required=False)


class IncidentListQuerySerializer(SearchQuerySerializer):
    scope = serializers.ChoiceField(IncidentScope.choices, default=IncidentScope.MINE.value)
    status = serializers.ChoiceField(IncidentStatusFilter.choices, required=False)
    severity = serializers.ChoiceField(IncidentSeverity.choices, required=False)
    site_id = serializers.UUIDField(required=False)
    alert_id = serializers.UUIDField(required=False)
