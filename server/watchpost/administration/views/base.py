import re
from collections.abc import Callable, Sequence
from contextlib import AbstractContextManager
from typing import Any

from django.db.models import Q, QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from watchpost.accounts.models import User
from watchpost.administration.locking import lock_organisation_as
from watchpost.administration.resources.common import DeletionPreview, Values
from watchpost.administration.serializers import DeletionPreviewSerializer, SearchQuerySerializer
from watchpost.core.errors import ConflictError
from watchpost.core.roles import ADMIN_ROLES, Role
from watchpost.core.views import OrganisationViewSet

MAX_SEARCH_WORD_COUNT = 8
# An apostrophe separates words, because keyboards differ in which one they type.
SEARCH_WORD_PATTERN = re.compile(r"[^\s'\u2019]+")


class AdminViewSet(OrganisationViewSet):
    @property
    def allowed_roles(self) -> dict[str, frozenset[Role]]:  # type: ignore[override]
        return {self.action: ADMIN_ROLES}

    def lock_organisation(self) -> AbstractContextManager[None]:
        return lock_organisation_as(self.user)


# Lists, searches, creates, changes and deletes one kind of record. A write reads and validates
# under the organisation's lock, so that it sees the result of every earlier one.
class ResourceViewSet(ListModelMixin, RetrieveModelMixin, AdminViewSet):
    query_serializer_class: type[BaseSerializer[Any]] = SearchQuerySerializer
    search_fields: Sequence[str]
    save_record: Callable[[User, Any, Values], None]
    preview_record_deletion: Callable[[User, Any], DeletionPreview]
    delete_record: Callable[[User, Any], None]

    def filter_queryset(self, queryset: QuerySet[Any]) -> QuerySet[Any]:
        if self.action != "list":
            return queryset
        query = self.validate_query(self.query_serializer_class)
        for word in SEARCH_WORD_PATTERN.findall(query.pop("search"))[:MAX_SEARCH_WORD_COUNT]:
            queryset = queryset.filter(self.match_word(word))
        return self.apply_filters(queryset, query)

    def match_word(self, word: str) -> Q:
        return Q(*[(f"{name}__icontains", word) for name in self.search_fields], _connector=Q.OR)

    def apply_filters(self, queryset: QuerySet[Any], filters: dict[str, Any]) -> QuerySet[Any]:
        return queryset.filter(**filters)

    def create(self, request: Request) -> Response:
        with self.lock_organisation():
            record = self.get_queryset().model(organisation=self.user.organisation)
            return Response(self._save_body(record), status=status.HTTP_201_CREATED)

    def partial_update(self, request: Request, **kwargs: Any) -> Response:
        with self.lock_organisation():
            return Response(self._save_body(self.get_object()))

    @extend_schema(responses=DeletionPreviewSerializer)
    def preview_deletion(self, request: Request, **kwargs: Any) -> Response:
        preview = self.preview_record_deletion(self.user, self.get_object())
        return Response(DeletionPreviewSerializer(preview).data)

    def destroy(self, request: Request, **kwargs: Any) -> Response:
        with self.lock_organisation():
            record = self.get_object()
            if refusal := self.preview_record_deletion(self.user, record).refusal:
                raise ConflictError(refusal)
            self.delete_record(self.user, record)
        return Response(status=status.HTTP_204_NO_CONTENT)

    def _save_body(self, record: Any) -> Any:
        serializer = self.get_serializer(data=self.request.data, partial=not record._state.adding)
        serializer.is_valid(raise_exception=True)
        self.save_record(self.user, record, serializer.validated_data)
        return self.get_serializer(record).data
