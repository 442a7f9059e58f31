"""The real web process refuses oversized input without waiting for the rest of it."""

import json
import socket
import uuid
from http.client import HTTPResponse

import pytest
from websockets.exceptions import ConnectionClosedError
from websockets.sync.client import connect

from tests.web_process import TIMEOUT_S, run_web_process

GIGABYTE = 1024**3
REFUSAL = {"code": "body_too_large", "message": "That is too large to send.", "fieldErrors": {}}


@pytest.fixture(scope="module")
def web(tmp_path_factory):
    directory = tmp_path_factory.mktemp("web")
    # Every refusal comes before the first query.
    with run_web_process(
        database_name="unused", media_root=directory, log_path=directory / "web.log"
    ) as web:
        yield web


def send_unfinished_request(web, request_line, header, body=b""):
    with socket.create_connection(("127.0.0.1", web.port), TIMEOUT_S) as client:
        client.sendall(f"{request_line} HTTP/1.1\r\nHost: 127.0.0.1\r\n{header}\r\n\r\n".encode())
        client.sendall(body)
        response = HTTPResponse(client)
        response.begin()
        return response.status, json.load(response)


@pytest.mark.parametrize(
    "request_line",
    ["POST /alerts", "POST /auth/password", f"PATCH /media/{uuid.UUID(int=1)}/upload"],
)
def test_a_declared_length_is_refused_before_the_body(web, request_line):
    header = f"Content-Length: {GIGABYTE}"

    assert send_unfinished_request(web, request_line, header) == (413, REFUSAL)


def test_a_chunked_body_is_refused_at_the_limit(web, settings):
    body = b"%x\r\n" % GIGABYTE + bytes(settings.MAX_BODY_BYTES + 1)

    result = send_unfinished_request(web, "POST /alerts", "Transfer-Encoding: chunked", body)

    assert result == (413, REFUSAL)


def test_an_oversized_frame_closes_the_socket(web):
    with connect(web.socket_url, open_timeout=TIMEOUT_S) as client:
        client.send("x" * 4097)
        with pytest.raises(ConnectionClosedError) as error:
            client.recv(TIMEOUT_S)

    assert error.value.rcvd.code == 1009
