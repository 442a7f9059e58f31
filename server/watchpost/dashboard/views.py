from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from watchpost.alerts.selectors import get_duress_raiser_ids
from watchpost.core.roles import SUPERVISOR_ROLES
from watchpost.core.views import OrganisationViewSet
from watchpost.dashboard import selectors
from watchpost.dashboard.serializers import (
    DashboardQuerySerializer,
    DashboardSerializer,
    OpenShiftQuerySerializer,
    OpenShiftSerializer,
)


class DashboardViewSet(OrganisationViewSet):
    allowed_roles = {"retrieve": SUPERVISOR_ROLES, "list": SUPERVISOR_ROLES}

    @extend_schema(parameters=[DashboardQuerySerializer], responses=DashboardSerializer)
    def retrieve(self, request: Request) -> Response:
        query = self.validate_query(DashboardQuerySerializer)
        return Response(DashboardSerializer(selectors.get_dashboard(self.user, **query)).data)

    @extend_schema(parameters=[OpenShiftQuerySerializer], responses=OpenShiftSerializer(many=True))
    def list(self, request: Request) -> Response:
        query = self.validate_query(OpenShiftQuerySerializer)
        connected_user_ids = selectors.get_reachable_user_ids(self.user)
        shifts = selectors.list_open_shifts(
            self.user.organisation_id, connected_user_ids=connected_user_ids, **query
        )
        context = {
            "connected_user_ids": connected_user_ids,
            "duress_raiser_ids": get_duress_raiser_ids(self.user),
        }
        page = self.paginate_queryset(shifts)
        return self.get_paginated_response(
            OpenShiftSerializer(page, many=True, context=context).data
        )
