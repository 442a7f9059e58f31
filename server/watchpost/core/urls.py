from django.urls import path

from watchpost.core.health import HealthViewSet

urlpatterns = [
    path("health/live", HealthViewSet.as_view({"get": "get_liveness"})),
    path("health/ready", HealthViewSet.as_view({"get": "get_readiness"})),
]
