from django.urls import path

from watchpost.shifts.views import LocationPingViewSet, ShiftViewSet

urlpatterns = [
    path("shifts", ShiftViewSet.as_view({"post": "start_shift"})),
    path("shifts/current", ShiftViewSet.as_view({"get": "retrieve", "patch": "update"})),
    path("shifts/current/end", ShiftViewSet.as_view({"post": "end_shift"})),
    path("shifts/<uuid:pk>/end", ShiftViewSet.as_view({"post": "end_forgotten_shift"})),
    path("location-pings", LocationPingViewSet.as_view({"post": "create"})),
]
