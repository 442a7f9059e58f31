from django.db.models.functions import Lower
from rest_framework.mixins import ListModelMixin

from watchpost.core.pagination import SinglePagePagination
from watchpost.core.roles import ALL_ROLES
from watchpost.core.views import OrganisationViewSet
from watchpost.sites.models import Site
from watchpost.sites.serializers import SiteSerializer


class SiteViewSet(ListModelMixin, OrganisationViewSet):
    queryset = Site.objects.unarchived().order_by(Lower("name"), "id")
    serializer_class = SiteSerializer
    pagination_class = SinglePagePagination
    allowed_roles = {"list": ALL_ROLES}
