from typing import TYPE_CHECKING, cast

from django.core.exceptions import ImproperlyConfigured
from rest_framework.exceptions import MethodNotAllowed, PermissionDenied
from rest_framework.permissions import BasePermission
from rest_framework.request import Request

if TYPE_CHECKING:
    from rest_framework.views import APIView

    from watchpost.core.views import OrganisationViewSet


class RolePermission(BasePermission):
    """Enforces a view set's `allowed_roles`. An action that it omits fails for everyone."""

    def has_permission(self, request: Request, view: "APIView") -> bool:
        view_set = cast("OrganisationViewSet", view)
        if view_set.action is None or request.method == "OPTIONS":
            raise MethodNotAllowed(request.method or "")
        if view_set.action not in view_set.allowed_roles:
            raise ImproperlyConfigured(
                f"{type(view).__name__}.allowed_roles has no entry for action {view_set.action!r}"
            )
        if not request.user.is_authenticated:
            return False

        user = view_set.user
        if user.must_change_password and view_set.action not in view_set.initial_password_actions:
            raise PermissionDenied("Change your password first.", "password_change_required")
        if user.role not in view_set.allowed_roles[view_set.action]:
            raise PermissionDenied("Your role doesn't allow this.")
        return True
