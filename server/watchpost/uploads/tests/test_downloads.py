import pytest
from rest_framework.test import APIClient

from testing.clients import create_client
from testing.media import create_movie
from watchpost.uploads.downloads import BLOCK_BYTES
from watchpost.uploads.services import import_file
from watchpost.uploads.tests.helpers import read_blocks, read_body

VIDEO = create_movie(sample_byte_count=2 * BLOCK_BYTES)
LENGTH = len(VIDEO)


@pytest.fixture
def video(phone, officer, site):
    item = import_file(
        uploader=officer, parent_type="incident", parent_id=site.id, kind="video", content=VIDEO
    )
    phone.id = item.id
    return item


def test_a_file_is_streamed_in_blocks(each_storage, phone, video):
    response = phone.download_file()

    blocks = read_blocks(response)
    assert b"".join(blocks) == VIDEO
    assert max(map(len, blocks)) <= BLOCK_BYTES
    assert response["Content-Length"] == str(LENGTH)


@pytest.mark.parametrize(
    ("header", "first", "last"),
    [
        ("bytes=0-0", 0, 0),
        ("bytes=100-300000", 100, 300_000),
        ("bytes=500-", 500, LENGTH - 1),
        ("bytes=-10", LENGTH - 10, LENGTH - 1),
        ("bytes=-99999999", 0, LENGTH - 1),
        ("bytes=5-99999999", 5, LENGTH - 1),
    ],
)
def test_a_range_returns_its_bytes(each_storage, phone, video, header, first, last):
    response = phone.download_file(Range=header)

    assert response.status_code == 206
    assert response["Content-Range"] == f"bytes {first}-{last}/{LENGTH}"
    assert read_body(response) == VIDEO[first : last + 1]


@pytest.mark.parametrize("header", [f"bytes={LENGTH}-", "bytes=-0"])
def test_a_range_outside_the_file_is_refused(phone, video, header):
    response = phone.download_file(Range=header)

    assert (response.status_code, response["Content-Range"]) == (416, f"bytes */{LENGTH}")


@pytest.mark.parametrize("header", ["bytes=9-1", "bytes=-", "bytes=0-1,5-6", "rows=0-1"])
def test_an_invalid_or_multiple_range_is_ignored(phone, video, header):
    assert phone.download_file(Range=header).status_code == 200


def test_a_media_accept_header_is_served(phone, video):
    assert phone.download_file(Accept="video/*").status_code == 200


def test_a_download_is_neither_cached_nor_sniffed(phone, video):
    response = phone.download_file()

    assert response["Cache-Control"] == "no-store"
    assert response["X-Content-Type-Options"] == "nosniff"


def test_anyone_who_sees_the_parent_can_download(video, staff):
    assert create_client(staff).get(video.url).status_code == 200


def test_the_uploader_loses_access_with_the_parent(phone, video, officer, other_site):
    officer.current_site = other_site
    officer.save()

    assert phone.download_file().status_code == 404


def test_another_organisation_cannot_download(video, other_organisation_user):
    assert create_client(other_organisation_user).get(video.url).status_code == 404


def test_a_download_needs_a_token(video):
    assert APIClient().get(video.url).status_code == 401


def test_an_unfinished_item_cannot_be_downloaded(phone):
    phone.create_upload()

    assert phone.download_file().status_code == 404


def test_a_missing_thumbnail_is_not_found(phone, video):
    assert phone.download_file("/thumbnail").status_code == 404


def test_a_download_takes_three_queries(phone, video, django_assert_num_queries):
    with django_assert_num_queries(3):
        phone.download_file()
