import gc
import os
from importlib import import_module

from django.conf import settings
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# This call loads the app registry, which the imports below need.
http_application = get_asgi_application()

from channels.routing import ProtocolTypeRouter  # noqa: E402

from watchpost.core.body_limit import BodyLimitMiddleware  # noqa: E402
from watchpost.core.concurrency_limit import ConcurrencyLimitMiddleware  # noqa: E402
from watchpost.realtime.routing import websocket_application  # noqa: E402

# Urgent and ordinary requests each get half of the database connections.
limited_application = ConcurrencyLimitMiddleware(
    http_application, slot_count=max(1, settings.DATABASE_POOL_SIZE // 2)
)
application = ProtocolTypeRouter(
    {"http": BodyLimitMiddleware(limited_application), "websocket": websocket_application}
)

# Django would import the views during the first request, which may be an alert.
import_module(settings.ROOT_URLCONF)
# A full collection pauses every socket. Freezing keeps the loaded modules out of it, and the
# larger threshold lets a request's objects die before they are promoted and trigger one.
gc.freeze()
gc.set_threshold(20_000)
