from rest_framework import serializers

from watchpost.sites.models import Site


class SiteSerializer(serializers.ModelSerializer[Site]):
    class Meta:
        model = Site
        fields = ["id", "name", "state", "time_zone", "lat", "lng"]
