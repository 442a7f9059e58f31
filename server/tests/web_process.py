"""Runs the production web command, with the production settings."""

import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from urllib.parse import urlsplit

import requests
from django.conf import settings

TIMEOUT_S = 120


def build_database_url(database_name):
    return urlsplit(os.environ["DATABASE_URL"])._replace(path=f"/{database_name}").geturl()


class WebProcess:
    def __init__(self, port, log_path):
        self.port = port
        self.url = f"http://127.0.0.1:{port}"
        self.socket_url = f"ws://127.0.0.1:{port}/ws"
        self.log_path = log_path

    def send_request(self, route, values, token):
        body = route.build_body(values)
        return requests.request(
            route.method,
            self.url + route.build_url(values),
            headers={"Authorization": f"Bearer {token}", **route.headers},
            timeout=TIMEOUT_S,
            **{"json" if isinstance(body, dict) else "data": body},
        )


@contextmanager
def run_web_process(*, database_name, media_root, log_path, **variables):
    # Requests wait in the listening socket's backlog until the process has started.
    with socket.create_server(("127.0.0.1", 0)) as listener, log_path.open("w") as log_file:
        web = WebProcess(listener.getsockname()[1], log_path)
        environment = {
            **os.environ,
            "DATABASE_URL": build_database_url(database_name),
            "DJANGO_SETTINGS_MODULE": "config.settings",
            "MEDIA_ROOT": str(media_root),
            "PUBLIC_URL": web.url,
            **variables,
        }
        process = subprocess.Popen(
            [
                *(sys.executable, "-m", "uvicorn", "config.asgi:application"),
                *("--lifespan=off", "--ws-per-message-deflate=false", "--ws-max-size=4096"),
                f"--fd={listener.fileno()}",
            ],
            cwd=settings.BASE_DIR,
            env=environment,
            pass_fds=[listener.fileno()],
            stdout=log_file,
            stderr=log_file,
        )
        listener.close()
        try:
            yield web
        finally:
            process.terminate()
            process.wait(TIMEOUT_S)
