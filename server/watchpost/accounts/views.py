from typing import cast

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.mixins import ListModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from watchpost.accounts import selectors, serializers, services, sessions
from watchpost.accounts.authentication import AlertTokenAuthentication
from watchpost.accounts.models import AlertToken, DeviceSession, Organisation
from watchpost.accounts.sign_in import attempts
from watchpost.core.pagination import SinglePagePagination
from watchpost.core.roles import ALL_ROLES
from watchpost.core.throttling import AddressThrottle
from watchpost.core.views import OrganisationViewSet, PublicViewSet


class OrganisationPagination(SinglePagePagination):
    max_result_count = 50


@extend_schema_view(list=extend_schema(parameters=[serializers.OrganisationQuerySerializer]))
class OrganisationSearchViewSet(ListModelMixin, PublicViewSet):
    throttle_classes = (AddressThrottle,)
    serializer_class = serializers.OrganisationSerializer
    pagination_class = OrganisationPagination

    def get_queryset(self) -> QuerySet[Organisation]:
        query = self.validate_query(serializers.OrganisationQuerySerializer)
        return selectors.search_organisations(**query)


class SignInViewSet(PublicViewSet):
    throttle_classes = (AddressThrottle,)

    @extend_schema(
        request=serializers.StartSignInSerializer, responses=serializers.SignInUrlSerializer
    )
    def start_sign_in(self, request: Request) -> Response:
        url = attempts.start_attempt(**self.validate_body(serializers.StartSignInSerializer))
        return Response({"url": url})

    @extend_schema(
        request=serializers.ExchangeCodeSerializer, responses=serializers.SignInResultSerializer
    )
    def exchange_code(self, request: Request) -> Response:
        result = attempts.exchange_code(**self.validate_body(serializers.ExchangeCodeSerializer))
        return Response(serializers.SignInResultSerializer(result).data)


class SessionViewSet(PublicViewSet):
    """The refresh token in the body is the credential."""

    @extend_schema(
        request=serializers.RefreshTokenSerializer, responses=serializers.TokenPairSerializer
    )
    def refresh_session(self, request: Request) -> Response:
        tokens = sessions.refresh_session(**self.validate_body(serializers.RefreshTokenSerializer))
        return Response(serializers.TokenPairSerializer(tokens).data)

    @extend_schema(request=serializers.RefreshTokenSerializer, responses={204: None})
    def sign_out(self, request: Request) -> Response:
        sessions.sign_out(**self.validate_body(serializers.RefreshTokenSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)


class AlertTokenViewSet(OrganisationViewSet):
    authentication_classes = (AlertTokenAuthentication,)
    allowed_roles = {"revoke_token": ALL_ROLES}
    initial_password_actions = {"revoke_token"}

    @extend_schema(request=None, responses={204: None})
    def revoke_token(self, request: Request) -> Response:
        cast(AlertToken, request.auth).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)


class MeViewSet(OrganisationViewSet):
    serializer_class = serializers.MeSerializer
    allowed_roles = {"retrieve": ALL_ROLES, "update": ALL_ROLES, "change_password": ALL_ROLES}
    initial_password_actions = {"retrieve", "change_password"}

    def retrieve(self, request: Request) -> Response:
        return Response(self.get_serializer(self.user).data)

    @extend_schema(request=serializers.UpdateMeSerializer)
    def update(self, request: Request) -> Response:
        site = self.validate_body(serializers.UpdateMeSerializer)["site"]
        services.set_current_site(user=self.user, site_id=site.id)
        return self.retrieve(request)

    @extend_schema(request=serializers.ChangePasswordSerializer)
    def change_password(self, request: Request) -> Response:
        body = self.validate_body(serializers.ChangePasswordSerializer)
        services.change_password(session=cast(DeviceSession, request.auth), **body)
        return self.retrieve(request)
