from django.apps import AppConfig


class ContactsConfig(AppConfig):
    name = "watchpost.contacts"
