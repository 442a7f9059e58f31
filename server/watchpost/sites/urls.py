from django.urls import path

from watchpost.sites.views import SiteViewSet

urlpatterns = [path("sites", SiteViewSet.as_view({"get": "list"}))]
