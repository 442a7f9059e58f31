from rest_framework.mixins import ListModelMixin

from watchpost.contacts.models import EmergencyContact
from watchpost.contacts.serializers import EmergencyContactSerializer
from watchpost.core.pagination import SinglePagePagination
from watchpost.core.roles import ALL_ROLES
from watchpost.core.views import OrganisationViewSet


class EmergencyContactViewSet(ListModelMixin, OrganisationViewSet):
    queryset = EmergencyContact.objects.order_by("scope", "state", "service", "label")
    serializer_class = EmergencyContactSerializer
    pagination_class = SinglePagePagination
    allowed_roles = {"list": ALL_ROLES}
