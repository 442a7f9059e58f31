from rest_framework.request import Request
from rest_framework.response import Response

from watchpost.activity.selectors import list_entries
from watchpost.activity.serializers import ActivityEntrySerializer
from watchpost.core.pagination import SinglePagePagination
from watchpost.core.roles import ALL_ROLES
from watchpost.core.views import OrganisationViewSet


class ActivityViewSet(OrganisationViewSet):
    serializer_class = ActivityEntrySerializer
    pagination_class = SinglePagePagination
    allowed_roles = {"list": ALL_ROLES}

    def list(self, request: Request) -> Response:
        serializer = self.get_serializer(list_entries(self.user), many=True)
        return self.get_paginated_response(serializer.data)
