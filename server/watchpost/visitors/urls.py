from django.urls import path

from watchpost.visitors.views import VisitorViewSet

urlpatterns = [
    path("visitors", VisitorViewSet.as_view({"get": "list", "post": "create"})),
    path("visitors/counts", VisitorViewSet.as_view({"get": "get_counts"})),
    path("visitors/mine", VisitorViewSet.as_view({"get": "list_own_requests"})),
    path("visitors/walk-ins", VisitorViewSet.as_view({"post": "register_walk_in"})),
    path("visitors/<uuid:pk>", VisitorViewSet.as_view({"get": "retrieve"})),
    path("visitors/<uuid:pk>/approve", VisitorViewSet.as_view({"post": "approve"})),
    path("visitors/<uuid:pk>/reject", VisitorViewSet.as_view({"post": "reject"})),
    path("visitors/<uuid:pk>/check-in", VisitorViewSet.as_view({"post": "check_in"})),
    path("visitors/<uuid:pk>/check-out", VisitorViewSet.as_view({"post": "check_out"})),
]
