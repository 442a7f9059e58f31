from typing import Any

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.mixins import ListModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from watchpost.administration import serializers
from watchpost.administration.fields import list_time_zones
from watchpost.administration.resources import organisation
from watchpost.administration.views.base import AdminViewSet
from watchpost.audit.models import AuditAction, AuditEntry


class OverviewViewSet(AdminViewSet):
    serializer_class = serializers.AdminOverviewSerializer

    def retrieve(self, request: Request) -> Response:
        return Response(self.get_serializer(organisation.get_overview(self.user.organisation)).data)

    @extend_schema(request=serializers.OrganisationSettingsSerializer)
    def update(self, request: Request) -> Response:
        body = self.validate_body(serializers.OrganisationSettingsSerializer)
        with self.lock_organisation():
            organisation.save_settings(actor=self.user, **body)
        return self.retrieve(request)

    @extend_schema(responses=serializers.TimeZoneListSerializer)
    def get_time_zones(self, request: Request) -> Response:
        return Response({"names": list_time_zones()})


@extend_schema_view(list=extend_schema(parameters=[serializers.AuditQuerySerializer]))
class AuditEntryViewSet(ListModelMixin, AdminViewSet):
    queryset = AuditEntry.objects.order_by("-at", "id")
    serializer_class = serializers.AuditEntrySerializer

    def filter_queryset(self, queryset: QuerySet[Any]) -> QuerySet[Any]:
        filters = self.validate_query(serializers.AuditQuerySerializer)
        match filters.pop("category", None):
            case serializers.AuditCategory.CHANGES:
                queryset = queryset.exclude(action=AuditAction.SIGNED_IN)
            case serializers.AuditCategory.SIGN_INS:
                queryset = queryset.filter(action=AuditAction.SIGNED_IN)
        return queryset.filter(**filters)
