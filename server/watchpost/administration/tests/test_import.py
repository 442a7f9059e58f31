from io import StringIO

import pytest
from django.core.management import CommandError, call_command
from django.db import connection
from django.test.utils import CaptureQueriesContext

from testing.factories import ShiftFactory, SiteFactory, UserFactory
from watchpost.accounts.models import User
from watchpost.administration.models import Invitation
from watchpost.audit.models import AuditEntry

HEADER = "name,email,role,phone,site\n"
ROW = "Adé Obi,ada@example.com,officer,0801 234 5678,Depot\n"


@pytest.fixture
def import_text(organisation, tmp_path):
    SiteFactory(organisation=organisation, name="Depot")

    def run_import(text, *options, encoding="utf-8"):
        path, output = tmp_path / "users.csv", StringIO()
        path.write_bytes(text.encode(encoding))
        arguments = ["--organisation", organisation.name, *options, str(path)]
        call_command("import_users", *arguments, stdout=output)
        return output.getvalue()

    return run_import


def build_rows(count, start=0):
    return "".join(f"U,u{index}@example.com,staff,,Depot\n" for index in range(start, count))


@pytest.mark.parametrize(
    "text",
    [
        HEADER + ROW,
        "\ufeff" + (HEADER + ROW).replace("\n", "\r\n"),
        (HEADER + ROW).replace(",", ";"),
        (HEADER + ROW).replace(",", "\t"),
        "Staff list\n\n" + HEADER + ",,,,\n" + ROW + "\n",
        "Site,Full name,Team,E-mail,ROLE,Phone\n"
        "depot, Adé  Obi ,A,ada@example.com,Security officer,'0801 234 5678",
    ],
)
def test_a_file_is_read_as_spreadsheets_save_it(import_text, text):
    import_text(text)

    assert list(User.objects.values_list("name", "role", "phone", "current_site__name")) == [
        ("Adé Obi", "officer", "0801 234 5678", "Depot")
    ]


def test_another_encoding_is_refused_with_the_option_to_pass(import_text):
    with pytest.raises(CommandError, match="--encoding"):
        import_text(HEADER + ROW, encoding="cp1252")


def test_the_encoding_option_is_used(import_text):
    import_text(HEADER + ROW, "--encoding", "cp1252", encoding="cp1252")

    assert User.objects.get().name == "Adé Obi"


@pytest.mark.parametrize(
    ("row", "expected"),
    [
        (",b@example.com,staff,,", "Row 3, column name"),
        ("B\x00,b@example.com,staff,,", "Row 3, column name"),
        ("B,b.example.com,staff,,", "Row 3, column email"),
        ("B,ADA@example.com,staff,,", "Row 3, column email.*Row 2 has the same email"),
        ("B,b@example.com,boss,,", "Row 3, column role"),
        ("B,b@example.com,staff,2.34801E+12,", "Row 3, column phone.*rounded"),
        ("B,b@example.com,staff,,Moon", "Row 3, column site"),
        ("Obi, B,b@example.com,staff,,Depot", "Row 3, after the last column"),
        ('"B,b@example.com,staff,,', "Row 3: invalid CSV"),
    ],
)
def test_an_error_names_its_row_and_column_and_nothing_is_saved(import_text, row, expected):
    with pytest.raises(CommandError, match=expected):
        import_text(HEADER + ROW + row)

    assert not User.objects.exists()


def test_every_error_is_reported_at_once(import_text):
    with pytest.raises(CommandError, match=r"(?s)Row 2, column email.*column role.*Row 3"):
        import_text(HEADER + "A,a,boss,,\nB,b,staff,,")


def test_the_phone_and_site_columns_are_optional(import_text):
    assert "1 new" in import_text("name,email,role\nAda Obi,ada@example.com,staff")


def test_a_missing_required_column_is_named(import_text):
    with pytest.raises(CommandError, match="Row 1, column role"):
        import_text("name,email\nAda Obi,ada@example.com")


@pytest.mark.parametrize("stored_names", [["Mary\u2019s"], ["Mary's", "Mary\u2019s"]])
def test_a_site_matches_with_either_apostrophe_and_prefers_the_same(
    import_text, organisation, stored_names
):
    sites = [SiteFactory(organisation=organisation, name=name) for name in stored_names]

    import_text(HEADER + ROW.replace("Depot", "Mary's"))

    assert User.objects.get().assigned_site == sites[0]


def test_an_optional_column_is_required_beside_an_unknown_heading(import_text):
    with pytest.raises(CommandError, match="Row 1, column phone"):
        import_text(HEADER.replace("phone", "fax") + ROW)


def test_more_than_50000_rows_are_refused(import_text):
    with pytest.raises(CommandError, match="more than 50,000 rows"):
        import_text(HEADER + build_rows(50_001))


def test_a_dry_run_lists_the_changes_and_saves_none(import_text):
    output = import_text(HEADER + ROW, "--dry-run")

    assert "create ada@example.com" in output
    assert not User.objects.exists()


def test_an_existing_email_is_updated(import_text, site):
    user = UserFactory(current_site=site, email="ADA@example.com", password="kept password 1")

    import_text(HEADER + ROW)

    user.refresh_from_db()
    assert (user.name, user.role, user.current_site.name) == ("Adé Obi", "officer", "Depot")
    assert user.check_password("kept password 1")


def test_an_empty_cell_keeps_the_existing_value(import_text, site):
    user = UserFactory(current_site=site, assigned_site=site)

    output = import_text(f"{HEADER}{user.name},{user.email},staff,,")

    assert "0 new, 0 updated, 1 unchanged" in output


def test_another_organisations_account_is_not_updated(import_text):
    other_user = UserFactory(email="ada@example.com")

    import_text(HEADER + ROW)

    assert User.objects.get(id=other_user.id).name == other_user.name


def test_a_demotion_ends_the_shift(import_text, officer):
    ShiftFactory(user=officer)

    import_text(f"{HEADER}A,{officer.email},staff,,")

    assert not officer.shifts.open().exists()


def test_the_last_admin_cannot_be_demoted(import_text, admin):
    with pytest.raises(CommandError, match="Row 2, column role: This demotes the last"):
        import_text(f"{HEADER}A,{admin.email},staff,,")


def test_a_repeated_import_invites_and_logs_each_user_once(import_text):
    import_text(HEADER + ROW)
    import_text(HEADER + ROW)

    assert (Invitation.objects.count(), AuditEntry.objects.count()) == (1, 1)


def test_invitations_can_be_turned_off(import_text):
    import_text(HEADER + ROW, "--no-invitations")

    assert not Invitation.objects.exists()


def test_the_query_count_does_not_grow_with_the_rows(import_text, django_assert_num_queries):
    with CaptureQueriesContext(connection) as queries:
        import_text(HEADER + build_rows(2))

    with django_assert_num_queries(len(queries) + 1):  # The existing users' sites.
        import_text(HEADER + build_rows(200, start=2))
