from rest_framework import serializers

from watchpost.activity.entries import ActivityEntry, ActivityKind, NoteState


class ActivityEntrySerializer(serializers.Serializer[ActivityEntry]):
    id = serializers.UUIDField(help_text="The record's id. A shift's start and end share it.")
    kind = serializers.ChoiceField(ActivityKind.choices)
    title = serializers.CharField()
    detail = serializers.CharField()
    at = serializers.DateTimeField()
    note_state = serializers.ChoiceField(NoteState.choices, allow_null=True)
