from django.db import connection


def release_connection() -> None:
    """Return the request's connection to the pool before slow work, so that alerts can have it.

    The next query takes a new one. An open transaction keeps its connection.
    """
    if not connection.in_atomic_block:
        connection.close()
