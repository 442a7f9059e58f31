from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from watchpost.core.pagination import SinglePagePagination
from watchpost.core.roles import ALL_ROLES, SUPERVISOR_ROLES
from watchpost.core.views import OrganisationViewSet
from watchpost.incidents import selectors, services, transitions
from watchpost.incidents.details import build_summaries, get_incident_detail
from watchpost.incidents.models import Incident
from watchpost.incidents.request_serializers import (
    AddNoteSerializer,
    AddWitnessSerializer,
    AssignIncidentSerializer,
    FileIncidentSerializer,
    IncidentListQuerySerializer,
    SearchQuerySerializer,
)
from watchpost.incidents.serializers import (
    IncidentAssigneeSerializer,
    IncidentDetailSerializer,
    IncidentSerializer,
)


class IncidentViewSet(OrganisationViewSet):
    queryset = Incident.objects.all()
    # Access depends on the user's part in the incident, which `rules.py` checks.
    allowed_roles = {
        "create": ALL_ROLES,
        "list": ALL_ROLES,
        "retrieve": ALL_ROLES,
        "assign": ALL_ROLES,
        "investigate": ALL_ROLES,
        "escalate": ALL_ROLES,
        "close": ALL_ROLES,
        "add_note": ALL_ROLES,
        "add_witness": ALL_ROLES,
        "confirm_witness": ALL_ROLES,
    }

    @extend_schema(
        request=FileIncidentSerializer,
        responses={200: IncidentDetailSerializer, 201: IncidentDetailSerializer},
    )
    def create(self, request: Request) -> Response:
        """File an incident. Repeating an id returns the stored incident with a 200."""
        body = self.validate_body(FileIncidentSerializer)
        incident, is_new = services.file_incident(user=self.user, **body)
        status_code = status.HTTP_201_CREATED if is_new else status.HTTP_200_OK
        return self._build_detail_response(incident.id, status_code)

    @extend_schema(
        parameters=[IncidentListQuerySerializer], responses=IncidentSerializer(many=True)
    )
    def list(self, request: Request) -> Response:
        query = self.validate_query(IncidentListQuerySerializer)
        page = self.paginate_queryset(selectors.list_incidents(self.user, **query))
        summaries = build_summaries(page or [])
        return self.get_paginated_response(IncidentSerializer(summaries, many=True).data)

    @extend_schema(responses=IncidentDetailSerializer)
    def retrieve(self, request: Request, pk: UUID) -> Response:
        return self._build_detail_response(pk)

    @extend_schema(request=AssignIncidentSerializer, responses=IncidentDetailSerializer)
    def assign(self, request: Request, pk: UUID) -> Response:
        body = self.validate_body(AssignIncidentSerializer)
        transitions.assign_incident(incident_id=pk, user=self.user, **body)
        return self._build_detail_response(pk)

    @extend_schema(request=None, responses=IncidentDetailSerializer)
    def investigate(self, request: Request, pk: UUID) -> Response:
        transitions.start_investigation(incident_id=pk, user=self.user)
        return self._build_detail_response(pk)

    @extend_schema(request=None, responses=IncidentDetailSerializer)
    def escalate(self, request: Request, pk: UUID) -> Response:
        transitions.escalate_incident(incident_id=pk, user=self.user)
        return self._build_detail_response(pk)

    @extend_schema(request=None, responses=IncidentDetailSerializer)
    def close(self, request: Request, pk: UUID) -> Response:
        transitions.close_incident(incident_id=pk, user=self.user)
        return self._build_detail_response(pk)

    @extend_schema(request=AddNoteSerializer, responses=IncidentDetailSerializer)
    def add_note(self, request: Request, pk: UUID) -> Response:
        services.add_note(incident_id=pk, user=self.user, **self.validate_body(AddNoteSerializer))
        return self._build_detail_response(pk)

    @extend_schema(request=AddWitnessSerializer, responses=IncidentDetailSerializer)
    def add_witness(self, request: Request, pk: UUID) -> Response:
        body = self.validate_body(AddWitnessSerializer)
        services.add_witness(incident_id=pk, user=self.user, **body)
        return self._build_detail_response(pk)

    @extend_schema(request=None, responses=IncidentDetailSerializer)
    def confirm_witness(self, request: Request, pk: UUID, witness_id: UUID) -> Response:
        services.confirm_witness(incident_id=pk, user=self.user, witness_id=witness_id)
        return self._build_detail_response(pk)

    def _build_detail_response(
        self, incident_id: UUID, status_code: int = status.HTTP_200_OK
    ) -> Response:
        detail = get_incident_detail(incident_id, self.user)
        return Response(IncidentDetailSerializer(detail).data, status_code)


class AssigneeViewSet(OrganisationViewSet):
    queryset = Incident.objects.all()
    pagination_class = SinglePagePagination
    allowed_roles = {"list": SUPERVISOR_ROLES}

    @extend_schema(
        parameters=[SearchQuerySerializer], responses=IncidentAssigneeSerializer(many=True)
    )
    def list(self, request: Request, pk: UUID) -> Response:
        """The users to whom this incident can be assigned."""
        incident = get_object_or_404(selectors.get_visible_incidents(self.user), id=pk)
        query = self.validate_query(SearchQuerySerializer)
        page = self.paginate_queryset(selectors.search_assignable_users(incident, **query))
        return self.get_paginated_response(IncidentAssigneeSerializer(page, many=True).data)
