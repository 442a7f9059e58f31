from typing import Any

from django.db.models import Q, QuerySet
from django.db.models.functions import Lower
from django.http import HttpResponse
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from watchpost.accounts.models import User
from watchpost.administration import serializers
from watchpost.administration.qr_sheet import render_qr_sheet
from watchpost.administration.resources import checkpoints, contacts, schedules, sites, users
from watchpost.administration.views.base import ResourceViewSet
from watchpost.contacts.models import EmergencyContact
from watchpost.core.database import release_connection
from watchpost.core.roles import RESPONDER_ROLES
from watchpost.patrols.models import Checkpoint, PatrolSchedule
from watchpost.sites.models import Site


def sort_by_name(queryset: QuerySet[Any], field_name: str) -> QuerySet[Any]:
    # The cursor stores the first ordering field, so it must be an attribute.
    sorted_queryset: QuerySet[Any] = queryset.annotate(sort_name=Lower(field_name))
    return sorted_queryset.order_by("sort_name", "id")


@extend_schema_view(list=extend_schema(parameters=[serializers.SearchQuerySerializer]))
class SiteViewSet(ResourceViewSet):
    queryset = sort_by_name(Site.objects.unarchived(), "name")
    serializer_class = serializers.AdminSiteSerializer
    search_fields = ("name", "state")
    save_record = staticmethod(sites.save_site)
    preview_record_deletion = staticmethod(sites.preview_site_deletion)
    delete_record = staticmethod(sites.delete_site)

    @extend_schema(request=None)
    def replace_code(self, request: Request, **kwargs: Any) -> Response:
        with self.lock_organisation():
            sites.replace_assembly_code(actor=self.user, site=self.get_object())
        return self.retrieve(request)

    @extend_schema(responses=serializers.SiteCheckpointsSerializer)
    def get_checkpoints(self, request: Request, **kwargs: Any) -> Response:
        results = self._list_checkpoints(self.get_object())
        return Response(serializers.SiteCheckpointsSerializer({"results": results}).data)

    @extend_schema(responses={(200, "application/pdf"): bytes})
    def get_qr_sheet(self, request: Request, **kwargs: Any) -> HttpResponse:
        site = self.get_object()
        site_checkpoints = self._list_checkpoints(site)
        release_connection()
        return HttpResponse(
            render_qr_sheet(site, site_checkpoints),
            content_type="application/pdf",
            headers={"Content-Disposition": 'attachment; filename="qr-codes.pdf"'},
        )

    def _list_checkpoints(self, site: Site) -> list[Checkpoint]:
        return list(sort_by_name(site.checkpoints.filter(archived_at=None), "label"))


@extend_schema_view(list=extend_schema(parameters=[serializers.UserQuerySerializer]))
class UserViewSet(ResourceViewSet):
    queryset = sort_by_name(User.objects.unarchived().select_related("assigned_site"), "name")
    serializer_class = serializers.AdminUserSerializer
    query_serializer_class = serializers.UserQuerySerializer
    search_fields = ("name", "email", "phone")
    save_record = staticmethod(users.save_user)
    preview_record_deletion = staticmethod(users.preview_user_deletion)
    delete_record = staticmethod(users.delete_user)

    def apply_filters(self, queryset: QuerySet[Any], filters: dict[str, Any]) -> QuerySet[Any]:
        if filters.pop("can_patrol"):
            queryset = queryset.filter(is_active=True, role__in=RESPONDER_ROLES)
        return super().apply_filters(queryset, filters)

    @extend_schema(request=serializers.ResetPasswordSerializer, responses={204: None})
    def reset_password(self, request: Request, **kwargs: Any) -> Response:
        body = self.validate_body(serializers.ResetPasswordSerializer)
        with self.lock_organisation():
            users.reset_password(actor=self.user, user=self.get_object(), **body)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=None, responses={204: None})
    def sign_out(self, request: Request, **kwargs: Any) -> Response:
        with self.lock_organisation():
            users.sign_out_user(actor=self.user, user=self.get_object())
        return Response(status=status.HTTP_204_NO_CONTENT)


@extend_schema_view(list=extend_schema(parameters=[serializers.SiteQuerySerializer]))
class CheckpointViewSet(ResourceViewSet):
    queryset = sort_by_name(Checkpoint.objects.unarchived().select_related("site"), "label")
    serializer_class = serializers.AdminCheckpointSerializer
    query_serializer_class = serializers.SiteQuerySerializer
    search_fields = ("label", "site__name")
    save_record = staticmethod(checkpoints.save_checkpoint)
    preview_record_deletion = staticmethod(checkpoints.preview_checkpoint_deletion)
    delete_record = staticmethod(checkpoints.delete_checkpoint)

    def match_word(self, word: str) -> Q:
        return super().match_word(word) | Q(qr_value=word.replace("-", "").upper())

    @extend_schema(request=None)
    def replace_code(self, request: Request, **kwargs: Any) -> Response:
        with self.lock_organisation():
            checkpoints.replace_checkpoint_code(actor=self.user, checkpoint=self.get_object())
        return self.retrieve(request)


@extend_schema_view(list=extend_schema(parameters=[serializers.SiteQuerySerializer]))
class ScheduleViewSet(ResourceViewSet):
    queryset = sort_by_name(
        PatrolSchedule.objects.unarchived().select_related("site", "assignee"), "name"
    )
    serializer_class = serializers.AdminScheduleSerializer
    query_serializer_class = serializers.SiteQuerySerializer
    search_fields = ("name", "site__name", "assignee__name")
    save_record = staticmethod(schedules.save_schedule)
    preview_record_deletion = staticmethod(schedules.preview_schedule_deletion)
    delete_record = staticmethod(schedules.delete_schedule)


@extend_schema_view(list=extend_schema(parameters=[serializers.SearchQuerySerializer]))
class ContactViewSet(ResourceViewSet):
    queryset = sort_by_name(EmergencyContact.objects.all(), "label")
    serializer_class = serializers.AdminContactSerializer
    search_fields = ("label", "number", "state", "service")
    save_record = staticmethod(contacts.save_contact)
    preview_record_deletion = staticmethod(contacts.preview_contact_deletion)
    delete_record = staticmethod(contacts.delete_contact)
