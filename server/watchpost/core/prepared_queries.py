"""Queries that the ORM builds once per process, and PostgreSQL plans once per connection.

Building and planning a query takes several times as long as running an indexed lookup. Use these
for the few queries on the path of every request, or of an alert.
"""

from collections.abc import Mapping, Sequence
from itertools import islice
from typing import Any, Generic, cast

import psycopg
from django.db import connection
from django.db.models import Expression, Model, QuerySet
from django.db.models.fields.mixins import FieldCacheMixin

from watchpost.core.models import ModelT

Row = tuple[Any, ...]


def execute_prepared(sql: str, parameters: Sequence[Any] | Mapping[str, Any]) -> list[Row]:
    """Run `sql` as a prepared statement on the thread's connection, and return its rows."""
    connection.ensure_connection()
    # Django's own cursors interpolate their parameters, so psycopg never prepares their queries.
    wrap_cursor = (
        connection.make_debug_cursor if connection.queries_logged else connection.make_cursor
    )
    with wrap_cursor(psycopg.Cursor(connection.connection)) as cursor:  # type: ignore[arg-type]
        cursor.execute(sql, parameters)
        return list(cursor.fetchall())


def insert_instances(*instances: Model) -> None:
    """Insert a row for each instance in one statement. Each needs its primary key already set."""
    inserts = ", ".join(
        f"insert_{index} AS ({_build_insert_sql(type(instance))})"
        for index, instance in enumerate(instances)
    )
    parameters = [
        getattr(instance, field.attname)
        for instance in instances
        for field in instance._meta.concrete_fields
    ]
    execute_prepared(f"WITH {inserts} SELECT", parameters)


def _build_insert_sql(model: type[Model]) -> str:
    columns = [f'"{field.column}"' for field in model._meta.concrete_fields]
    placeholders = ", ".join(["%s"] * len(columns))
    return f'INSERT INTO "{model._meta.db_table}" ({", ".join(columns)}) VALUES ({placeholders})'


class Parameter(Expression):
    """Stands for a value in a prepared query's filter. Every other value in it is a constant."""

    def __init__(self, name: str) -> None:
        super().__init__()
        self.name = name

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, tuple[Any, ...]]:
        return "%s", (self,)


class PreparedQuery:
    def __init__(self, rows: QuerySet[Any, Any]) -> None:
        """Prepare `rows`, which is the result of `values_list`."""
        self._sql, self._parameters = rows.query.sql_with_params()

    def fetch_rows(self, **values: object) -> list[Row]:
        parameters = [
            values[parameter.name] if isinstance(parameter, Parameter) else parameter
            for parameter in self._parameters
        ]
        return execute_prepared(self._sql, parameters)


class PreparedModelQuery(Generic[ModelT]):
    def __init__(self, queryset: QuerySet[ModelT], *related_paths: str) -> None:
        """Prepare `queryset` as with `select_related`. List each path after its parent."""
        self._models: dict[str, type[Model]] = {"": queryset.model}
        for path in related_paths:
            parent_path, _, name = path.rpartition("__")
            relation = self._models[parent_path]._meta.get_field(name)
            self._models[path] = cast(type[Model], relation.related_model)
        columns = [
            f"{path}__{field.attname}".removeprefix("__")
            for path, model in self._models.items()
            for field in model._meta.concrete_fields
        ]
        self._query = PreparedQuery(queryset.values_list(*columns))

    def fetch_instances(self, **values: object) -> list[ModelT]:
        return [self._build_instance(row) for row in self._query.fetch_rows(**values)]

    def _build_instance(self, row: Row) -> Any:
        columns = iter(row)
        instances: dict[str, Model | None] = {}
        for path, model in self._models.items():
            field_names = [field.attname for field in model._meta.concrete_fields]
            values = list(islice(columns, len(field_names)))
            instance = model.from_db(connection.alias, field_names, values)
            # An outer join gives a row of nulls for an absent relation.
            instances[path] = instance if instance.pk else None
            parent_path, _, name = path.rpartition("__")
            if path and (parent := instances[parent_path]):
                relation = cast(FieldCacheMixin, parent._meta.get_field(name))
                relation.set_cached_value(parent, instances[path])
        return instances[""]
