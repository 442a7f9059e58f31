from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any, Self
from uuid import UUID

from watchpost.core.roles import ALL_ROLES


def get_group_name(organisation_id: UUID, site_id: UUID | None = None) -> str:
    return f"site.{site_id}" if site_id else f"organisation.{organisation_id}"


@dataclass(frozen=True, kw_only=True)
class Audience:
    """The users of one organisation who are authorised to receive an event.

    It is the union of `user_ids`, the users with one of `roles`, and the users at `site_id` with
    one of `site_roles`, less `excluded_user_ids`.
    """

    organisation_id: UUID
    user_ids: frozenset[UUID] = frozenset()
    roles: frozenset[str] = frozenset()
    site_id: UUID | None = None
    site_roles: frozenset[str] = frozenset()
    excluded_user_ids: frozenset[UUID] = frozenset()

    @classmethod
    def for_users(cls, organisation_id: UUID, user_ids: Iterable[UUID]) -> Self:
        return cls(organisation_id=organisation_id, user_ids=frozenset(user_ids))

    @classmethod
    def for_roles(
        cls, organisation_id: UUID, roles: Iterable[str], site_id: UUID | None = None
    ) -> Self:
        if site_id is None:
            return cls(organisation_id=organisation_id, roles=frozenset(roles))
        return cls(organisation_id=organisation_id, site_id=site_id, site_roles=frozenset(roles))

    @classmethod
    def for_site(cls, organisation_id: UUID, site_id: UUID) -> Self:
        return cls.for_roles(organisation_id, ALL_ROLES, site_id)

    @classmethod
    def for_organisation(cls, organisation_id: UUID) -> Self:
        return cls.for_roles(organisation_id, ALL_ROLES)

    @property
    def group_name(self) -> str:
        """The smallest channel-layer group that contains the whole audience."""
        is_within_site = not self.user_ids and not self.roles
        return get_group_name(self.organisation_id, self.site_id if is_within_site else None)

    def to_dict(self) -> dict[str, Any]:
        return {
            "organisation_id": str(self.organisation_id),
            "user_ids": [str(user_id) for user_id in self.user_ids],
            "roles": [str(role) for role in self.roles],
            "site_id": str(self.site_id) if self.site_id else None,
            "site_roles": [str(role) for role in self.site_roles],
            "excluded_user_ids": [str(user_id) for user_id in self.excluded_user_ids],
        }

    @classmethod
    def from_dict(cls, data: dict[str, Any]) -> Self:
        return cls(
            organisation_id=UUID(data["organisation_id"]),
            user_ids=frozenset(map(UUID, data["user_ids"])),
            roles=frozenset(data["roles"]),
            site_id=UUID(data["site_id"]) if data["site_id"] else None,
            site_roles=frozenset(data["site_roles"]),
            excluded_user_ids=frozenset(map(UUID, data["excluded_user_ids"])),
        )
