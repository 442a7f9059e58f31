from django.urls import path

from watchpost.gate.views import GateEventViewSet, OnSiteViewSet, VehicleViewSet

urlpatterns = [
    path("gate-events", GateEventViewSet.as_view({"get": "list", "post": "create"})),
    path("vehicles", VehicleViewSet.as_view({"get": "list"})),
    path("vehicles/on-site", OnSiteViewSet.as_view({"get": "list"})),
]
