from django.urls import path

from watchpost.incidents.views import AssigneeViewSet, IncidentViewSet

urlpatterns = [
    path("incidents", IncidentViewSet.as_view({"get": "list", "post": "create"})),
    path("incidents/<uuid:pk>", IncidentViewSet.as_view({"get": "retrieve"})),
    path("incidents/<uuid:pk>/assignees", AssigneeViewSet.as_view({"get": "list"})),
    path("incidents/<uuid:pk>/assign", IncidentViewSet.as_view({"post": "assign"})),
    path("incidents/<uuid:pk>/investigate", IncidentViewSet.as_view({"post": "investigate"})),
    path("incidents/<uuid:pk>/escalate", IncidentViewSet.as_view({"post": "escalate"})),
    path("incidents/<uuid:pk>/close", IncidentViewSet.as_view({"post": "close"})),
    path("incidents/<uuid:pk>/notes", IncidentViewSet.as_view({"post": "add_note"})),
    path("incidents/<uuid:pk>/witnesses", IncidentViewSet.as_view({"post": "add_witness"})),
    path(
        "incidents/<uuid:pk>/witnesses/<uuid:witness_id>/confirm",
        IncidentViewSet.as_view({"post": "confirm_witness"}),
    ),
]
