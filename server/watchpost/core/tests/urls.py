"""Routes that exercise the base classes, on top of the real ones."""

from django.urls import path
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.response import Response

from config.urls import handler404, handler500, urlpatterns  # noqa: F401
from watchpost.core.roles import ALL_ROLES, SUPERVISOR_ROLES
from watchpost.core.views import OrganisationViewSet, PublicViewSet
from watchpost.shifts.models import Shift
from watchpost.shifts.serializers import ShiftSerializer


class ExampleViewSet(ListModelMixin, RetrieveModelMixin, OrganisationViewSet):
    queryset = Shift.objects.order_by("-started_at")
    serializer_class = ShiftSerializer
    allowed_roles = {"list": SUPERVISOR_ROLES, "retrieve": ALL_ROLES}

    def create(self, request):
        return Response()


class LargeBodyViewSet(PublicViewSet):
    max_body_bytes = 1024 * 1024

    def create(self, request):
        return Response(len(request.body))


urlpatterns = [
    *urlpatterns,
    path("examples", ExampleViewSet.as_view({"get": "list", "post": "create"})),
    path("examples/<uuid:pk>", ExampleViewSet.as_view({"get": "retrieve"})),
    path("large-bodies", LargeBodyViewSet.as_view({"post": "create"})),
]
