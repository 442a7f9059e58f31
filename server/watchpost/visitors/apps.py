from django.apps import AppConfig


class VisitorsConfig(AppConfig):
    name = "watchpost.visitors"
