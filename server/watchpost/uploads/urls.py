from django.urls import path

from watchpost.uploads.views import MediaViewSet, UploadViewSet

urlpatterns = [
    path("media", MediaViewSet.as_view({"post": "create"})),
    path("media/<uuid:pk>", MediaViewSet.as_view({"get": "retrieve"})),
    path("media/<uuid:pk>/thumbnail", MediaViewSet.as_view({"get": "get_thumbnail"})),
    path(
        "media/<uuid:pk>/upload",
        UploadViewSet.as_view({"get": "retrieve", "patch": "append_chunk", "delete": "destroy"}),
    ),
]
