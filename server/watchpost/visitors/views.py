from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from watchpost.core.roles import ALL_ROLES, RESPONDER_ROLES
from watchpost.core.views import OrganisationViewSet
from watchpost.visitors import selectors, services
from watchpost.visitors.choices import VisitorAction
from watchpost.visitors.models import Visitor
from watchpost.visitors.request_serializers import (
    OwnRequestsQuerySerializer,
    RegisterWalkInSerializer,
    RejectVisitorSerializer,
    RequestVisitSerializer,
    SiteQuerySerializer,
    VisitorListQuerySerializer,
)
from watchpost.visitors.serializers import (
    VisitorCountsSerializer,
    VisitorDetailSerializer,
    VisitorSerializer,
)

CREATE_RESPONSES = {200: VisitorDetailSerializer, 201: VisitorDetailSerializer}


class VisitorViewSet(OrganisationViewSet):
    queryset = Visitor.objects.all()
    serializer_class = VisitorDetailSerializer
    allowed_roles = {
        "create": ALL_ROLES,
        "retrieve": ALL_ROLES,
        "list_own_requests": ALL_ROLES,
        "register_walk_in": RESPONDER_ROLES,
        "list": RESPONDER_ROLES,
        "get_counts": RESPONDER_ROLES,
        "approve": RESPONDER_ROLES,
        "reject": RESPONDER_ROLES,
        "check_in": RESPONDER_ROLES,
        "check_out": RESPONDER_ROLES,
    }

    @extend_schema(request=RequestVisitSerializer, responses=CREATE_RESPONSES)
    def create(self, request: Request) -> Response:
        """Request a visit. Repeating an id returns the stored visitor with a 200."""
        return self._create_visitor(self.validate_body(RequestVisitSerializer))

    @extend_schema(request=RegisterWalkInSerializer, responses=CREATE_RESPONSES)
    def register_walk_in(self, request: Request) -> Response:
        """Create, approve and check in a visitor. Repeating an id returns it with a 200."""
        return self._create_visitor(self.validate_body(RegisterWalkInSerializer))

    @extend_schema(parameters=[VisitorListQuerySerializer], responses=VisitorSerializer(many=True))
    def list(self, request: Request) -> Response:
        query = self.validate_query(VisitorListQuerySerializer)
        return self._build_page_response(selectors.list_site_visitors(self.user, **query))

    @extend_schema(parameters=[OwnRequestsQuerySerializer], responses=VisitorSerializer(many=True))
    def list_own_requests(self, request: Request) -> Response:
        query = self.validate_query(OwnRequestsQuerySerializer)
        return self._build_page_response(selectors.list_own_requests(self.user, **query))

    @extend_schema(parameters=[SiteQuerySerializer], responses=VisitorCountsSerializer)
    def get_counts(self, request: Request) -> Response:
        counts = selectors.get_site_counts(self.user, **self.validate_query(SiteQuerySerializer))
        return Response(VisitorCountsSerializer(counts).data)

    def retrieve(self, request: Request, pk: UUID) -> Response:
        return self._build_detail_response(pk)

    @extend_schema(request=None)
    def approve(self, request: Request, pk: UUID) -> Response:
        return self._apply_action(pk, VisitorAction.APPROVE)

    @extend_schema(request=RejectVisitorSerializer)
    def reject(self, request: Request, pk: UUID) -> Response:
        body = self.validate_body(RejectVisitorSerializer)
        return self._apply_action(pk, VisitorAction.REJECT, **body)

    @extend_schema(request=None)
    def check_in(self, request: Request, pk: UUID) -> Response:
        return self._apply_action(pk, VisitorAction.CHECK_IN)

    @extend_schema(request=None)
    def check_out(self, request: Request, pk: UUID) -> Response:
        return self._apply_action(pk, VisitorAction.CHECK_OUT)

    def _create_visitor(self, body: dict[str, Any]) -> Response:
        visitor, is_new = services.create_visitor(user=self.user, **body)
        status_code = status.HTTP_201_CREATED if is_new else status.HTTP_200_OK
        return self._build_detail_response(visitor.id, status_code)

    def _apply_action(self, visitor_id: UUID, action: VisitorAction, reason: str = "") -> Response:
        services.apply_action(visitor_id=visitor_id, user=self.user, action=action, reason=reason)
        return self._build_detail_response(visitor_id)

    def _build_detail_response(
        self, visitor_id: UUID, status_code: int = status.HTTP_200_OK
    ) -> Response:
        visitor = selectors.get_visitor_detail(self.user, visitor_id)
        return Response(self.get_serializer(visitor).data, status_code)

    def _build_page_response(self, visitors: QuerySet[Visitor]) -> Response:
        page = self.paginate_queryset(visitors)
        serializer = VisitorSerializer(page, many=True, context=self.get_serializer_context())
        return self.get_paginated_response(serializer.data)
