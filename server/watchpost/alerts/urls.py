from django.urls import path

from watchpost.alerts.views import AlertViewSet

urlpatterns = [
    path("alerts", AlertViewSet.as_view({"get": "list", "post": "create"})),
    path("alerts/live", AlertViewSet.as_view({"get": "get_live_state"})),
    path("alerts/<uuid:pk>", AlertViewSet.as_view({"get": "retrieve"})),
    path("alerts/<uuid:pk>/location", AlertViewSet.as_view({"post": "update_location"})),
    path("alerts/<uuid:pk>/mark-safe", AlertViewSet.as_view({"post": "mark_safe"})),
    path("alerts/<uuid:pk>/acknowledge", AlertViewSet.as_view({"post": "acknowledge"})),
    path(
        "alerts/<uuid:pk>/request-escalation", AlertViewSet.as_view({"post": "request_escalation"})
    ),
    path("alerts/<uuid:pk>/escalate", AlertViewSet.as_view({"post": "escalate"})),
    path("alerts/<uuid:pk>/resolve", AlertViewSet.as_view({"post": "resolve"})),
]
