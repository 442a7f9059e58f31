from django.apps import AppConfig


class ShiftsConfig(AppConfig):
    name = "watchpost.shifts"
