from rest_framework import serializers

from watchpost.contacts.models import EmergencyContact


class EmergencyContactSerializer(serializers.ModelSerializer[EmergencyContact]):
    class Meta:
        model = EmergencyContact
        fields = ["id", "scope", "state", "service", "label", "number"]
