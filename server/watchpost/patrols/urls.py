from django.urls import path

from watchpost.patrols.views import CurrentPatrolRunViewSet, PatrolLogViewSet, PatrolRunViewSet

urlpatterns = [
    path("patrol-runs", PatrolLogViewSet.as_view({"get": "list"})),
    path("patrol-runs/current", CurrentPatrolRunViewSet.as_view({"get": "list"})),
    path("patrol-runs/<uuid:pk>", PatrolRunViewSet.as_view({"get": "retrieve"})),
    path("patrol-runs/<uuid:pk>/start", PatrolRunViewSet.as_view({"post": "start_run"})),
    path("patrol-runs/<uuid:pk>/check-ins", PatrolRunViewSet.as_view({"post": "record_check_in"})),
    path("patrol-runs/<uuid:pk>/finish", PatrolRunViewSet.as_view({"post": "finish_run"})),
]
