from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from watchpost.core.roles import ALL_ROLES
from watchpost.core.views import OrganisationViewSet
from watchpost.realtime import services
from watchpost.realtime.serializers import ConfirmDeliveriesSerializer


class DeliveryViewSet(OrganisationViewSet):
    allowed_roles = {"confirm": ALL_ROLES, "send_test": ALL_ROLES}

    @extend_schema(request=ConfirmDeliveriesSerializer, responses={204: None})
    def confirm(self, request: Request) -> Response:
        deliveries = self.validate_body(ConfirmDeliveriesSerializer)["deliveries"]
        services.confirm_deliveries(
            services.Confirmation(user_id=self.user.id, **delivery) for delivery in deliveries
        )
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=None, responses={204: None})
    def send_test(self, request: Request) -> Response:
        services.send_test_notice(user=self.user)
        return Response(status=status.HTTP_204_NO_CONTENT)
