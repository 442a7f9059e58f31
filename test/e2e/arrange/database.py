from typing import Any

from django.core.management import call_command
from django.db import connection, transaction

from dev.seed import seeding

PERSISTENT_TABLES = {
    "auth_permission",
    "core_beatheartbeat",
    "django_content_type",
    "django_migrations",
}


def apply_migrations() -> None:
    call_command("migrate", verbosity=0)


@transaction.atomic
def delete_all_rows() -> None:
    """Deferred foreign keys allow any order. Truncating all would deadlock the worker."""
    with connection.cursor() as cursor:
        # The audit log refuses DELETE. Django's own test flush truncates it too.
        cursor.execute("TRUNCATE audit_auditentry")
        for table in set(connection.introspection.table_names()) - PERSISTENT_TABLES:
            cursor.execute(f"DELETE FROM {connection.ops.quote_name(table)}")


def seed_feature(name: str) -> None:
    seeding.seed_feature(name)


def seed_if_empty() -> None:
    seeding.seed_if_empty()


def run_query(sql: str, parameters: list[Any]) -> list[dict[str, Any]]:
    with connection.cursor() as cursor:
        cursor.execute(sql, parameters or None)
        if cursor.description is None:
            return []
        columns = [column.name for column in cursor.description]
        return [dict(zip(columns, row, strict=True)) for row in cursor.fetchall()]
