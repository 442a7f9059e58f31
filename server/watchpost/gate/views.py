from typing import Any

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from watchpost.core.pagination import CursorPagination
from watchpost.core.roles import RESPONDER_ROLES
from watchpost.core.views import OrganisationViewSet
from watchpost.gate import selectors, services
from watchpost.gate.models import GateEvent, Vehicle
from watchpost.gate.serializers import (
    GateEventSerializer,
    OnSiteVehicleSerializer,
    PlateSerializer,
    RecordGateEventSerializer,
    VehicleQuerySerializer,
    VehicleSerializer,
)


class GateEventViewSet(OrganisationViewSet):
    queryset = GateEvent.objects.all()
    allowed_roles = {"create": RESPONDER_ROLES, "list": RESPONDER_ROLES}

    @extend_schema(
        request=RecordGateEventSerializer,
        responses={200: GateEventSerializer, 201: GateEventSerializer},
    )
    def create(self, request: Request) -> Response:
        """Log an entry or an exit. Repeating an id returns the stored event with a 200."""
        body = self.validate_body(RecordGateEventSerializer)
        event, is_new = services.record_event(user=self.user, **body)
        [detail] = selectors.build_details([event])
        status_code = status.HTTP_201_CREATED if is_new else status.HTTP_200_OK
        return Response(GateEventSerializer(detail).data, status_code)

    @extend_schema(parameters=[PlateSerializer], responses=GateEventSerializer(many=True))
    def list(self, request: Request) -> Response:
        """One vehicle's history, newest first. An unknown plate has an empty one."""
        query = self.validate_query(PlateSerializer)
        page = self.paginate_queryset(selectors.list_history(self.user, **query))
        details = selectors.build_details(page or [])
        return self.get_paginated_response(GateEventSerializer(details, many=True).data)


class VehicleViewSet(OrganisationViewSet):
    queryset = Vehicle.objects.all()
    allowed_roles = {"list": RESPONDER_ROLES}

    @extend_schema(parameters=[VehicleQuerySerializer], responses=VehicleSerializer(many=True))
    def list(self, request: Request) -> Response:
        query = self.validate_query(VehicleQuerySerializer)
        page = self.paginate_queryset(selectors.list_vehicles(self.user, **query))
        return self.get_paginated_response(VehicleSerializer(page, many=True).data)


class OnSitePagination(CursorPagination):
    """Phones keep the first page offline, and apply the events received after its `asOf`."""

    page_size = max_page_size = 500

    def __init__(self) -> None:
        self.as_of = timezone.now()

    def get_paginated_response(self, data: Any) -> Response:
        return Response({**super().get_paginated_response(data).data, "as_of": self.as_of})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        page_schema = super().get_paginated_response_schema(schema)
        page_schema["properties"]["as_of"] = {"type": "string", "format": "date-time"}
        return page_schema


class OnSiteViewSet(OrganisationViewSet):
    queryset = Vehicle.objects.all()
    pagination_class = OnSitePagination
    allowed_roles = {"list": RESPONDER_ROLES}

    @extend_schema(responses=OnSiteVehicleSerializer(many=True))
    def list(self, request: Request) -> Response:
        """The vehicles whose newest event is an entry, at any site."""
        page = self.paginate_queryset(selectors.list_vehicles_inside(self.user))
        return self.get_paginated_response(OnSiteVehicleSerializer(page, many=True).data)
