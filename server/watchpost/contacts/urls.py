from django.urls import path

from watchpost.contacts.views import EmergencyContactViewSet

urlpatterns = [path("contacts", EmergencyContactViewSet.as_view({"get": "list"}))]
