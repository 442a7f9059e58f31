from django.urls import path

from watchpost.dashboard.views import DashboardViewSet

urlpatterns = [
    path("dashboard", DashboardViewSet.as_view({"get": "retrieve"})),
    path("dashboard/shifts", DashboardViewSet.as_view({"get": "list"})),
]
