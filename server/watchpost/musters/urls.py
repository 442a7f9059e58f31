from django.urls import path

from watchpost.musters.views import MusterViewSet, RollViewSet

ENTRY_PATH = "musters/<uuid:pk>/roll/<uuid:entry_id>"

urlpatterns = [
    path("musters", MusterViewSet.as_view({"get": "list", "post": "create"})),
    path("musters/open", MusterViewSet.as_view({"get": "list_open"})),
    path("musters/check-in", MusterViewSet.as_view({"post": "check_in_at_site"})),
    path("musters/<uuid:pk>", MusterViewSet.as_view({"get": "retrieve"})),
    path("musters/<uuid:pk>/check-in", MusterViewSet.as_view({"post": "check_in"})),
    path("musters/<uuid:pk>/close", MusterViewSet.as_view({"post": "close"})),
    path("musters/<uuid:pk>/roll", RollViewSet.as_view({"get": "list"})),
    path(f"{ENTRY_PATH}/mark-present", RollViewSet.as_view({"post": "mark_present"})),
    path(f"{ENTRY_PATH}/mark-missing", RollViewSet.as_view({"post": "mark_missing"})),
]
