from uuid import UUID

from django.http import Http404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import PermissionDenied
from rest_framework.request import Request
from rest_framework.response import Response

from watchpost.accounts.authentication import AccessTokenAuthentication, AlertTokenAuthentication
from watchpost.alerts import selectors, services, transitions
from watchpost.alerts.details import get_alert_detail
from watchpost.alerts.emergencies import get_emergency_notice
from watchpost.alerts.models import Alert
from watchpost.alerts.request_serializers import (
    AlertListQuerySerializer,
    AlertListState,
    AlertLocationSerializer,
    EscalateAlertSerializer,
    RaiseAlertSerializer,
    ResolveAlertSerializer,
)
from watchpost.alerts.serializers import (
    AlertDetailSerializer,
    AlertReceiptSerializer,
    AlertSerializer,
    LiveStateSerializer,
)
from watchpost.core.roles import ALL_ROLES, SUPERVISOR_ROLES, Role
from watchpost.core.shared_serializers import serialize_instance, validate_data
from watchpost.core.views import OrganisationViewSet
from watchpost.realtime.selectors import get_pending_notices

ALERT_TOKEN_ACTIONS = {"create", "update_location", "mark_safe"}


class AlertViewSet(OrganisationViewSet):
    queryset = Alert.objects.all()
    allowed_roles = {
        "create": ALL_ROLES,
        "update_location": ALL_ROLES,
        "mark_safe": ALL_ROLES,
        "list": ALL_ROLES,
        "retrieve": ALL_ROLES,
        "get_live_state": ALL_ROLES,
        "acknowledge": ALL_ROLES,
        "request_escalation": {Role.OFFICER},
        "escalate": SUPERVISOR_ROLES,
        "resolve": SUPERVISOR_ROLES,
    }
    # `get_visible_alerts` limits such a user to their own alerts.
    initial_password_actions = {*ALERT_TOKEN_ACTIONS, "retrieve", "get_live_state"}

    def get_authenticators(self) -> list[BaseAuthentication]:
        # In a request, DRF calls this before it sets `action`. Schema generation has no request.
        action = (
            self.action_map.get(str(self.request.method).lower()) if self.request else self.action
        )
        if action in ALERT_TOKEN_ACTIONS:
            return [AlertTokenAuthentication(), AccessTokenAuthentication()]
        return [AccessTokenAuthentication()]

    @extend_schema(
        request=RaiseAlertSerializer,
        responses={200: AlertReceiptSerializer, 201: AlertReceiptSerializer},
    )
    def create(self, request: Request) -> Response:
        """Raise an alert. Repeating an id returns the stored alert's receipt with a 200."""
        body = validate_data(RaiseAlertSerializer, request.data)
        alert, is_new = services.raise_alert(user=self.user, **body)
        status_code = status.HTTP_201_CREATED if is_new else status.HTTP_200_OK
        return Response(serialize_instance(AlertReceiptSerializer, alert), status_code)

    @extend_schema(request=AlertLocationSerializer, responses={204: None})
    def update_location(self, request: Request, pk: UUID) -> Response:
        self._check_raised(pk)
        services.update_position(alert_id=pk, **self.validate_body(AlertLocationSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=None, responses={204: None})
    def mark_safe(self, request: Request, pk: UUID) -> Response:
        self._check_raised(pk)
        transitions.mark_safe(alert_id=pk, user=self.user)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(parameters=[AlertListQuerySerializer], responses=AlertSerializer(many=True))
    def list(self, request: Request) -> Response:
        query = self.validate_query(AlertListQuerySerializer)
        alerts = selectors.get_visible_alerts(self.user)
        alerts = alerts.filter(is_active=query["state"] == AlertListState.ACTIVE)
        if "site_id" in query:
            alerts = alerts.filter(site_id=query["site_id"])
        page = self.paginate_queryset(selectors.load_summary(alerts).order_by("-received_at"))
        return self.get_paginated_response(AlertSerializer(page, many=True).data)

    @extend_schema(responses=AlertDetailSerializer)
    def retrieve(self, request: Request, pk: UUID) -> Response:
        self._check_visible(pk)
        return self._build_detail_response(pk)

    @extend_schema(responses=LiveStateSerializer)
    def get_live_state(self, request: Request) -> Response:
        """Everything that a phone's sirens and banners depend on."""
        state = {
            "alerts": selectors.get_live_alerts(self.user),
            "site_id": self.user.current_site_id,
            "emergency": get_emergency_notice(self.user),
            "notices": [] if self.user.must_change_password else get_pending_notices(self.user),
        }
        return Response(serialize_instance(LiveStateSerializer, state))

    @extend_schema(request=None, responses=AlertDetailSerializer)
    def acknowledge(self, request: Request, pk: UUID) -> Response:
        self._check_visible(pk)
        transitions.acknowledge_alert(alert_id=pk, user=self.user)
        return self._build_detail_response(pk)

    @extend_schema(request=None, responses=AlertDetailSerializer)
    def request_escalation(self, request: Request, pk: UUID) -> Response:
        self._check_visible(pk)
        transitions.request_escalation(alert_id=pk, user=self.user)
        return self._build_detail_response(pk)

    @extend_schema(request=EscalateAlertSerializer, responses=AlertDetailSerializer)
    def escalate(self, request: Request, pk: UUID) -> Response:
        self._check_visible(pk)
        body = self.validate_body(EscalateAlertSerializer)
        transitions.escalate_alert(alert_id=pk, user=self.user, **body)
        return self._build_detail_response(pk)

    @extend_schema(request=ResolveAlertSerializer, responses=AlertDetailSerializer)
    def resolve(self, request: Request, pk: UUID) -> Response:
        self._check_visible(pk)
        body = self.validate_body(ResolveAlertSerializer)
        transitions.resolve_alert(alert_id=pk, user=self.user, **body)
        return self._build_detail_response(pk)

    def _check_visible(self, alert_id: UUID) -> None:
        if not selectors.get_visible_alerts(self.user).filter(id=alert_id).exists():
            raise Http404

    def _check_raised(self, alert_id: UUID) -> None:
        """Follow-ups are for the raiser alone, and reach their duress alerts too."""
        if not self.get_queryset().filter(id=alert_id, raised_by=self.user).exists():
            self._check_visible(alert_id)
            raise PermissionDenied("Only the person who raised this alert can do that.")

    def _build_detail_response(self, alert_id: UUID) -> Response:
        detail = get_alert_detail(alert_id, self.user)
        return Response(serialize_instance(AlertDetailSerializer, detail))
