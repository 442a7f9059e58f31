from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from watchpost.alerts.selectors import get_duress_raiser_ids
from watchpost.core.roles import ALL_ROLES, SUPERVISOR_ROLES
from watchpost.core.shared_serializers import serialize_instance, validate_data
from watchpost.core.views import OrganisationViewSet
from watchpost.musters import selectors, services
from watchpost.musters.models import Muster
from watchpost.musters.request_serializers import (
    MarkPresentSerializer,
    MusterCheckInSerializer,
    MusterQuerySerializer,
    RollQuerySerializer,
    SiteCheckInSerializer,
    StartMusterSerializer,
)
from watchpost.musters.serializers import (
    MusterSerializer,
    OpenMustersSerializer,
    RollEntrySerializer,
)


class MusterViewSet(OrganisationViewSet):
    queryset = Muster.objects.all()
    serializer_class = MusterSerializer
    allowed_roles = {
        "list": ALL_ROLES,
        "list_open": ALL_ROLES,
        "retrieve": ALL_ROLES,
        "check_in": ALL_ROLES,
        "check_in_at_site": ALL_ROLES,
        "create": SUPERVISOR_ROLES,
        "close": SUPERVISOR_ROLES,
    }

    @extend_schema(parameters=[MusterQuerySerializer])
    def list(self, request: Request) -> Response:
        """Closed musters: all of them for a supervisor, else those with the caller on the roll."""
        query = self.validate_query(MusterQuerySerializer)
        page = self.paginate_queryset(selectors.list_closed_musters(self.user, **query))
        return self.get_paginated_response(self.get_serializer(page, many=True).data)

    @extend_schema(responses=OpenMustersSerializer)
    def list_open(self, request: Request) -> Response:
        musters = selectors.list_open_musters(self.user)
        return Response(serialize_instance(OpenMustersSerializer, {"results": musters}))

    def retrieve(self, request: Request, pk: UUID) -> Response:
        return self._build_response(pk)

    @extend_schema(
        request=StartMusterSerializer, responses={200: MusterSerializer, 201: MusterSerializer}
    )
    def create(self, request: Request) -> Response:
        """Start a muster. If the site has an open one, return it with a 200."""
        body = self.validate_body(StartMusterSerializer)
        muster, is_new = services.start_muster(supervisor=self.user, **body)
        status_code = status.HTTP_201_CREATED if is_new else status.HTTP_200_OK
        return self._build_response(muster.id, status_code)

    @extend_schema(request=None)
    def close(self, request: Request, pk: UUID) -> Response:
        services.close_muster(supervisor=self.user, muster=self.get_object())
        return self._build_response(pk)

    @extend_schema(request=MusterCheckInSerializer)
    def check_in(self, request: Request, pk: UUID) -> Response:
        body = validate_data(MusterCheckInSerializer, request.data)
        muster = services.check_in(user=self.user, muster_id=pk, **body)
        return Response(serialize_instance(MusterSerializer, muster))

    @extend_schema(request=SiteCheckInSerializer, operation_id="musters_check_in_at_site")
    def check_in_at_site(self, request: Request) -> Response:
        """Check in to the muster that was open at a site at the given time."""
        body = self.validate_body(SiteCheckInSerializer)
        muster = services.check_in_at_site(user=self.user, **body)
        return Response(serialize_instance(MusterSerializer, muster))

    def _build_response(self, muster_id: UUID, status_code: int = status.HTTP_200_OK) -> Response:
        muster = selectors.get_muster(self.user, muster_id)
        return Response(serialize_instance(MusterSerializer, muster), status_code)


class RollViewSet(OrganisationViewSet):
    queryset = Muster.objects.all()
    allowed_roles = dict.fromkeys(["list", "mark_present", "mark_missing"], SUPERVISOR_ROLES)

    @extend_schema(parameters=[RollQuerySerializer], responses=RollEntrySerializer(many=True))
    def list(self, request: Request, pk: UUID) -> Response:
        query = self.validate_query(RollQuerySerializer)
        page = self.paginate_queryset(selectors.list_roll(self.get_object(), **query))
        context = {"duress_raiser_ids": get_duress_raiser_ids(self.user)}
        return self.get_paginated_response(
            RollEntrySerializer(page, many=True, context=context).data
        )

    @extend_schema(request=MarkPresentSerializer, responses={204: None})
    def mark_present(self, request: Request, pk: UUID, entry_id: UUID) -> Response:
        body = self.validate_body(MarkPresentSerializer)
        services.mark_present(
            supervisor=self.user, muster=self.get_object(), entry_id=entry_id, **body
        )
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=None, responses={204: None})
    def mark_missing(self, request: Request, pk: UUID, entry_id: UUID) -> Response:
        services.mark_missing(muster=self.get_object(), entry_id=entry_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
