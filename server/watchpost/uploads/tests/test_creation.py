from uuid import uuid4

import pytest
from django.utils import timezone

from testing.concurrency import run_concurrently
from testing.media import create_photo
from watchpost.uploads.limits import MIB
from watchpost.uploads.models import MediaItem
from watchpost.uploads.selectors import get_media_by_parent
from watchpost.uploads.tests.helpers import MediaClient


def close_record(site):
    site.archived_at = timezone.now()
    site.save()


def test_a_new_item_is_pending_at_offset_zero(phone):
    response = phone.create_upload()

    assert response.status_code == 201
    assert response.json()["offset"] == 0
    assert response.json()["item"]["uploadState"] == "pending"


def test_a_repeat_returns_the_same_item(phone):
    first_body = phone.create_upload().json()

    response = phone.create_upload()

    assert (response.status_code, response.json()) == (200, first_body)


def test_a_repeat_with_another_size_is_refused(phone):
    phone.create_upload(100)

    assert phone.create_upload(200).status_code == 409


def test_another_user_cannot_reuse_an_id(phone, supervisor, site):
    phone.create_upload()

    assert MediaClient(supervisor, site).create_upload(id=phone.id).status_code == 409


def test_the_parent_decides_who_may_attach(staff, site):
    assert MediaClient(staff, site).create_upload().status_code == 403


def test_a_closed_parent_refuses_a_new_item(phone, site):
    close_record(site)

    assert phone.create_upload().json()["message"] == "The record is closed."


def test_an_announced_item_finishes_after_its_parent_closes(phone, site):
    photo = create_photo()
    phone.create_upload(len(photo))
    close_record(site)

    assert phone.upload_file(photo)["uploadState"] == "uploaded"


def test_a_hidden_parent_is_refused_like_an_unknown_one(phone, other_site):
    hidden_response = phone.create_upload(parentId=other_site.id)

    assert hidden_response.status_code == 400
    assert hidden_response.json() == phone.create_upload(parentId=uuid4()).json()


def test_another_organisation_cannot_attach(other_organisation_user, site):
    assert MediaClient(other_organisation_user, site).create_upload().status_code == 400


def test_the_parent_decides_the_kinds(phone):
    assert phone.create_upload(parentType="gate", kind="video").status_code == 400


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_do_not_exceed_the_item_limit(officer, site):
    phones = [MediaClient(officer, site) for _ in range(6)]

    responses = run_concurrently([phone.create_upload for phone in phones])

    assert sorted(response.status_code for response in responses) == [201] * 3 + [409] * 3


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_create_one_item(phone, officer, site):
    phones = [MediaClient(officer, site) for _ in range(3)]

    responses = run_concurrently([lambda p=p: p.create_upload(id=phone.id) for p in phones])

    assert sorted(response.status_code for response in responses) == [200, 200, 201]


def test_an_oversized_file_is_refused_with_its_limit(phone):
    response = phone.create_upload(100 * MIB + 1, kind="video")

    assert response.json()["message"] == "A video can be up to 60 seconds and 100 MB."


@pytest.mark.parametrize(
    "fields",
    [
        {"bytes": 0},
        {"bytes": 10**30},
        {"bytes": "NaN"},
        {"id": "1"},
        {"kind": "document"},
        {"parentType": "alert"},
        {"queuedDurationMs": -1},
        {"queuedDurationMs": 10**30},
        {"thumbnail": "not Base64"},
        {"thumbnail": "é"},
        {"thumbnail": "\0"},
    ],
)
def test_bad_input_is_refused(phone, fields):
    assert phone.create_upload(**fields).status_code == 400
    assert not MediaItem.objects.exists()


def test_the_parent_is_notified_of_the_start_and_the_end(phone, site, changed_parent_ids):
    phone.upload_file(create_photo())

    assert changed_parent_ids == [site.id, site.id]


def test_the_media_of_many_parents_take_one_query(
    phone, site, other_site, django_assert_num_queries
):
    phone.create_upload()

    with django_assert_num_queries(1):
        items = get_media_by_parent("incident", [site.id, other_site.id])

    assert items == {site.id: [MediaItem.objects.get()], other_site.id: []}
