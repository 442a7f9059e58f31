from django.urls import path

from watchpost.activity.views import ActivityViewSet

urlpatterns = [path("activity", ActivityViewSet.as_view({"get": "list"}))]
