"""Operations that django-storages lacks, or implements by loading a whole object."""

from contextlib import AbstractContextManager, closing, suppress
from typing import IO, Any, cast

from django.core.files import File
from django.core.files.storage import FileSystemStorage, default_storage


def open_range(name: str, start: int, byte_count: int) -> AbstractContextManager[IO[bytes]]:
    """Return a stream positioned at start. The caller reads at most byte_count bytes."""
    if isinstance(default_storage, FileSystemStorage):
        file: IO[bytes] = default_storage.open(name)
        file.seek(start)
        return file
    bucket = cast(Any, default_storage).bucket
    response = bucket.meta.client.get_object(
        Bucket=bucket.name, Key=name, Range=f"bytes={start}-{start + byte_count - 1}"
    )
    return closing(response["Body"])


def replace_file(name: str, content: IO[bytes]) -> None:
    """Store content under exactly this name, over the remains of an interrupted attempt."""
    default_storage.delete(name)
    # A File without a name is falsy, and botocore would send no body.
    default_storage.save(name, File(content, name))


def delete_directory(directory: str) -> None:
    with suppress(FileNotFoundError):
        for name in default_storage.listdir(directory)[1]:
            default_storage.delete(f"{directory}/{name}")
        default_storage.delete(directory)
