"""The base classes of every endpoint."""

from collections.abc import Collection, Mapping
from typing import TYPE_CHECKING, Any, cast

from django.db.models import QuerySet
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer
from rest_framework.viewsets import GenericViewSet

from watchpost.core.models import OrganisationQuerySet
from watchpost.core.roles import Role

if TYPE_CHECKING:
    from watchpost.accounts.models import User


class ApiViewSet(GenericViewSet[Any]):
    # Overrides settings.MAX_BODY_BYTES with a larger limit for this view set's routes.
    max_body_bytes: int | None = None

    def finalize_response(
        self, request: Request, response: Response, *args: Any, **kwargs: Any
    ) -> Response:
        # The phone's HTTP cache would otherwise keep records on disk after sign-out.
        response.headers.setdefault("Cache-Control", "no-store")
        return super().finalize_response(request, response, *args, **kwargs)

    def validate_body(self, serializer_class: type[BaseSerializer[Any]]) -> dict[str, Any]:
        return self._validate_data(serializer_class, self.request.data)

    def validate_query(self, serializer_class: type[BaseSerializer[Any]]) -> dict[str, Any]:
        return self._validate_data(serializer_class, self.request.query_params)

    def _validate_data(
        self, serializer_class: type[BaseSerializer[Any]], data: Any
    ) -> dict[str, Any]:
        serializer = serializer_class(data=data, context=self.get_serializer_context())
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)


class PublicViewSet(ApiViewSet):
    """Endpoints that take no bearer token."""

    authentication_classes = ()
    permission_classes = (AllowAny,)

    def get_authenticate_header(self, request: Request) -> str:
        # Without a challenge, DRF turns AuthenticationFailed into a 403.
        return "Bearer"


class OrganisationViewSet(ApiViewSet):
    """Endpoints for a signed-in user, who sees only their own organisation's records."""

    # The roles that may call each action.
    allowed_roles: Mapping[str, Collection[Role]] = {}
    # The actions that stay available while the user must change their password.
    initial_password_actions: Collection[str] = ()

    @property
    def user(self) -> "User":
        return cast("User", self.request.user)

    def get_queryset(self) -> QuerySet[Any]:
        queryset = cast(OrganisationQuerySet[Any], super().get_queryset())
        if getattr(self, "swagger_fake_view", False):  # Schema generation has no user.
            return queryset.none()
        return queryset.for_organisation(self.user.organisation_id)
