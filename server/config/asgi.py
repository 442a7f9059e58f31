import os

from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# This call loads the app registry, which the imports below need.
http_application = get_asgi_application()

from channels.routing import ProtocolTypeRouter  # noqa: E402

from watchpost.core.body_limit import BodyLimitMiddleware  # noqa: E402
from watchpost.realtime.routing import websocket_application  # noqa: E402

application = ProtocolTypeRouter(
    {"http": BodyLimitMiddleware(http_application), "websocket": websocket_application}
)
