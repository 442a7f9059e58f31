from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from watchpost.core.roles import ALL_ROLES, RESPONDER_ROLES, SUPERVISOR_ROLES
from watchpost.core.views import OrganisationViewSet
from watchpost.shifts import locations, selectors, serializers, services
from watchpost.shifts.models import Shift


class ShiftViewSet(OrganisationViewSet):
    queryset = Shift.objects.all()
    serializer_class = serializers.CurrentShiftSerializer
    allowed_roles = {
        "retrieve": ALL_ROLES,
        "start_shift": RESPONDER_ROLES,
        "update": RESPONDER_ROLES,
        "end_shift": RESPONDER_ROLES,
        "end_forgotten_shift": SUPERVISOR_ROLES,
    }

    def retrieve(self, request: Request) -> Response:
        return self._build_response(selectors.find_open_shift(self.user))

    @extend_schema(request=serializers.StartShiftSerializer)
    def start_shift(self, request: Request) -> Response:
        body = self.validate_body(serializers.StartShiftSerializer)
        return self._build_response(services.start_shift(user=self.user, **body))

    @extend_schema(request=serializers.UpdateShiftSerializer)
    def update(self, request: Request) -> Response:
        body = self.validate_body(serializers.UpdateShiftSerializer)
        return self._build_response(services.set_location_sharing(user=self.user, **body))

    @extend_schema(request=None)
    def end_shift(self, request: Request) -> Response:
        services.end_shift(user=self.user)
        return self._build_response(None)

    @extend_schema(request=None, responses={204: None})
    def end_forgotten_shift(self, request: Request, pk: UUID) -> Response:
        services.end_forgotten_shift(shift=self.get_object(), supervisor=self.user)
        return Response(status=status.HTTP_204_NO_CONTENT)

    def _build_response(self, shift: Shift | None) -> Response:
        return Response(self.get_serializer({"shift": shift}).data)


class LocationPingViewSet(OrganisationViewSet):
    allowed_roles = {"create": RESPONDER_ROLES}

    @extend_schema(request=serializers.PositionSerializer, responses={204: None})
    def create(self, request: Request) -> Response:
        locations.record_ping(user=self.user, **self.validate_body(serializers.PositionSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)
