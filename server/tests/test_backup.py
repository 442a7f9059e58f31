"""Follows the backup and restore steps of docs/deployment.md."""

import shutil
import subprocess

import pytest
from asgiref.sync import async_to_sync
from django.db import connection

from tests.routes import ROUTES
from tests.scenario import PHOTO
from tests.web_process import build_database_url, run_web_process

# Each of these shows records, and nothing that depends on the current time.
READ_ROUTES = [
    route
    for route in ROUTES
    if route.method == "GET"
    and not route.is_public
    and not route.path.endswith(("/activity", "/on-site", "/qr-sheet"))
]


def run_command(*args):
    subprocess.run([str(arg) for arg in args], check=True)


@pytest.fixture
def empty_database_name(transactional_db):
    name = f"{connection.settings_dict['NAME']}_restored"
    with connection.cursor() as cursor:
        cursor.execute(f'DROP DATABASE IF EXISTS "{name}"')
        cursor.execute(f'CREATE DATABASE "{name}"')
        yield name
        cursor.execute(f'DROP DATABASE "{name}"')


def test_a_restored_backup_serves_the_same_records(
    committed_scenario, empty_database_name, settings, tmp_path
):
    scenario = committed_scenario
    dump_path, archive_path = tmp_path / "watchpost.dump", tmp_path / "media.tar"
    media_root = tmp_path / "restored"
    media_root.mkdir()
    expected_bodies = {
        str(route): read_body(scenario.send_request_as(route, min(route.callers)))
        for route in READ_ROUTES
    }

    source_url = build_database_url(connection.settings_dict["NAME"])
    run_command("pg_dump", "--format=custom", f"--file={dump_path}", source_url)
    run_command("tar", "-cf", archive_path, "-C", settings.MEDIA_ROOT, ".")
    shutil.rmtree(settings.MEDIA_ROOT)
    target_url = build_database_url(empty_database_name)
    run_command("pg_restore", "--no-owner", "--single-transaction", "-d", target_url, dump_path)
    run_command("tar", "-xf", archive_path, "-C", media_root)

    with run_web_process(
        database_name=empty_database_name, media_root=media_root, log_path=tmp_path / "web.log"
    ) as web:
        bodies = {
            str(route): web.send_request(
                route, scenario.values, scenario.access_tokens[min(route.callers)]
            ).content
            for route in READ_ROUTES
        }

    assert bodies == expected_bodies
    assert bodies["GET /media/$incident_photo"] == PHOTO


def read_body(response):
    assert response.status_code == 200
    return async_to_sync(join_blocks)(response) if response.streaming else response.content


async def join_blocks(response):
    return b"".join([block async for block in response])
