import gc
import os
from importlib import import_module

import django
from django.conf import settings

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# This call loads the app registry, which the imports below need.
django.setup(set_prefix=False)

from channels.routing import ProtocolTypeRouter  # noqa: E402

from watchpost.core.asgi_handler import ThreadPoolHandler  # noqa: E402
from watchpost.core.body_limit import BodyLimitMiddleware  # noqa: E402
from watchpost.realtime.routing import websocket_application  # noqa: E402

# Urgent and ordinary requests each get half of the database connections.
http_application = ThreadPoolHandler(thread_count=max(1, settings.DATABASE_POOL_SIZE // 2))
application = ProtocolTypeRouter(
    {"http": BodyLimitMiddleware(http_application), "websocket": websocket_application}
)

# Django would import the views during the first request, which may be an alert.
import_module(settings.ROOT_URLCONF)
# A full collection pauses every socket. Freezing keeps the loaded modules out of it, and the
# larger threshold lets a request's objects die before they are promoted and trigger one.
gc.freeze()
gc.set_threshold(20_000)
