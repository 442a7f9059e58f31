import pytest
from django.db import DataError, connection

from testing.factories import UserFactory
from watchpost.accounts.models import Organisation, User
from watchpost.core.prepared_queries import (
    Parameter,
    PreparedModelQuery,
    PreparedQuery,
    insert_instances,
)

NAME_QUERY = PreparedQuery(
    User.objects.filter(name=Parameter("name"), role="officer").values_list("id")
)
USER_QUERY = PreparedModelQuery(
    User.objects.filter(id=Parameter("id")), "current_site", "current_site__organisation"
)


def test_binds_parameters_beside_constants(site):
    name = "O'Brien %s; --"
    officer = UserFactory(current_site=site, name=name, role="officer")
    UserFactory(current_site=site, name=name, role="staff")

    assert NAME_QUERY.fetch_rows(name=name) == [(officer.id,)]


def test_postgresql_keeps_the_statement(db):
    NAME_QUERY.fetch_rows(name="Ada")

    with connection.cursor() as cursor:
        cursor.execute("SELECT statement FROM pg_prepared_statements")
        assert any('"accounts_user"."name" = ($1)' in row[0] for row in cursor.fetchall())


def test_instances_have_the_same_values_as_the_orm_loads(officer):
    [user] = USER_QUERY.fetch_instances(id=officer.id)

    expected_values = User.objects.values().get(id=officer.id)
    assert {name: getattr(user, name) for name in expected_values} == expected_values


def test_loads_nested_relations_in_one_query(officer, organisation, django_assert_num_queries):
    with django_assert_num_queries(1):
        [user] = USER_QUERY.fetch_instances(id=officer.id)

        assert user.current_site.organisation.name == organisation.name


def test_absent_relation_is_none(organisation):
    stored_user = UserFactory(organisation=organisation, current_site=None)

    [user] = USER_QUERY.fetch_instances(id=stored_user.id)

    assert user.current_site is None


def test_inserts_related_rows_in_one_query(db, django_assert_num_queries):
    organisation = Organisation(name="O'Brien %s Security")
    user = User(organisation=organisation, role="staff")

    with django_assert_num_queries(1):
        insert_instances(user, organisation)

    assert User.objects.get().organisation.name == organisation.name


def test_raises_the_database_errors_of_django(db):
    with pytest.raises(DataError):
        USER_QUERY.fetch_instances(id="not a UUID")
