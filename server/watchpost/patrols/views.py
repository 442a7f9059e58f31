from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from watchpost.core.pagination import SinglePagePagination
from watchpost.core.roles import RESPONDER_ROLES, SUPERVISOR_ROLES
from watchpost.core.views import OrganisationViewSet
from watchpost.patrols import selectors, services
from watchpost.patrols.request_serializers import (
    CreateCheckInSerializer,
    FinishPatrolSerializer,
    PatrolFilterSerializer,
    PatrolTimeSerializer,
)
from watchpost.patrols.serializers import PatrolRunSerializer, PatrolRunSummarySerializer


class PatrolLogViewSet(OrganisationViewSet):
    serializer_class = PatrolRunSummarySerializer
    allowed_roles = {"list": RESPONDER_ROLES}

    @extend_schema(parameters=[PatrolFilterSerializer])
    def list(self, request: Request) -> Response:
        """A supervisor gets the organisation's runs, and an officer their own."""
        query = self.validate_query(PatrolFilterSerializer)
        runs = selectors.get_runs(self.user.organisation_id, **query)
        if self.user.role not in SUPERVISOR_ROLES:
            runs = runs.filter(officer=self.user)
        page = self.paginate_queryset(runs)
        return self.get_paginated_response(self.get_serializer(page, many=True).data)


class CurrentPatrolRunViewSet(OrganisationViewSet):
    serializer_class = PatrolRunSerializer
    pagination_class = SinglePagePagination
    allowed_roles = {"list": RESPONDER_ROLES}

    def list(self, request: Request) -> Response:
        """The caller's scheduled and running patrols, with their checkpoints."""
        page = self.paginate_queryset(selectors.get_current_runs(self.user))
        return self.get_paginated_response(self.get_serializer(page, many=True).data)


class PatrolRunViewSet(OrganisationViewSet):
    serializer_class = PatrolRunSerializer
    allowed_roles = dict.fromkeys(
        ["retrieve", "start_run", "record_check_in", "finish_run"], RESPONDER_ROLES
    )

    def retrieve(self, request: Request, pk: UUID) -> Response:
        run = get_object_or_404(selectors.get_readable_runs(self.user), id=pk)
        return Response(self.get_serializer(run).data)

    @extend_schema(request=PatrolTimeSerializer)
    def start_run(self, request: Request, pk: UUID) -> Response:
        services.start_run(user=self.user, run_id=pk, **self.validate_body(PatrolTimeSerializer))
        return self.retrieve(request, pk)

    @extend_schema(request=CreateCheckInSerializer)
    def record_check_in(self, request: Request, pk: UUID) -> Response:
        body = self.validate_body(CreateCheckInSerializer)
        services.record_check_in(user=self.user, run_id=pk, **body)
        return self.retrieve(request, pk)

    @extend_schema(request=FinishPatrolSerializer)
    def finish_run(self, request: Request, pk: UUID) -> Response:
        body = self.validate_body(FinishPatrolSerializer)
        services.finish_run(user=self.user, run_id=pk, **body)
        return self.retrieve(request, pk)
