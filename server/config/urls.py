from importlib.util import find_spec

from django.conf import settings
from django.urls import include, path

urlpatterns = [
    path("", include(f"{app_name}.urls"))
    for app_name in settings.WATCHPOST_APPS
    if find_spec(f"{app_name}.urls")
]

handler400 = "watchpost.core.errors.handle_bad_request"
handler404 = "watchpost.core.errors.handle_not_found"
handler500 = "watchpost.core.errors.handle_server_error"
