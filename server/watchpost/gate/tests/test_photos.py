from uuid import uuid4

import pytest

from testing.clients import create_client
from testing.media import create_photo
from watchpost.gate.tests.helpers import get_history, post_event
from watchpost.uploads.services import import_file


@pytest.fixture
def event_id(officer):
    return post_event(officer).json()["id"]


@pytest.fixture
def photo(officer, event_id):
    return import_file(
        uploader=officer,
        parent_type="gate",
        parent_id=event_id,
        kind="photo",
        content=create_photo(),
    )


def start_upload(user, event_id, kind="photo"):
    body = {"id": uuid4(), "parentType": "gate", "parentId": event_id, "kind": kind, "bytes": 100}
    return create_client(user).post("/media", body)


def test_history_links_the_uploaded_photo(officer, photo):
    assert get_history(officer)[0]["photoUrl"] == f"/media/{photo.id}"


def test_an_unfinished_upload_has_no_photo_url(officer, event_id):
    start_upload(officer, event_id)

    [event] = get_history(officer)
    assert (event["photoUrl"], event["media"][0]["uploadState"]) == (None, "pending")


@pytest.mark.parametrize(
    ("role", "status_code"),
    [("supervisor", 200), ("staff", 404), ("admin", 404), ("other_organisation_user", 404)],
)
def test_only_responders_download_the_photo(request, photo, role, status_code):
    assert create_client(request.getfixturevalue(role)).get(photo.url).status_code == status_code


def test_only_the_logging_officer_adds_the_photo(supervisor, event_id):
    assert start_upload(supervisor, event_id).status_code == 403


def test_an_event_takes_one_photo(officer, event_id, photo):
    assert start_upload(officer, event_id).status_code == 409


def test_an_event_takes_no_video(officer, event_id):
    assert start_upload(officer, event_id, kind="video").status_code == 400
