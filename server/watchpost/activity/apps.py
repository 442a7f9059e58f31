from django.apps import AppConfig


class ActivityConfig(AppConfig):
    name = "watchpost.activity"
