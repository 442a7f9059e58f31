from django.urls import path

from watchpost.realtime.views import DeliveryViewSet

urlpatterns = [
    path("deliveries/confirm", DeliveryViewSet.as_view({"post": "confirm"})),
    path("deliveries/test", DeliveryViewSet.as_view({"post": "send_test"})),
]
