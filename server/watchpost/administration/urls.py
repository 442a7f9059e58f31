from django.urls import URLPattern, path

from watchpost.administration.views import organisation, resources
from watchpost.administration.views.base import ResourceViewSet


def route_resource(
    name: str, view_set: type[ResourceViewSet], extra_routes: dict[str, dict[str, str]]
) -> list[URLPattern]:
    """Return the routes that every resource has, and `extra_routes` below one of its records."""
    record_routes = {"deletion": {"get": "preview_deletion"}, **extra_routes}
    record_actions = {"get": "retrieve", "patch": "partial_update", "delete": "destroy"}
    return [
        path(f"admin/{name}", view_set.as_view({"get": "list", "post": "create"})),
        path(f"admin/{name}/<uuid:pk>", view_set.as_view({**record_actions})),
        *(
            path(f"admin/{name}/<uuid:pk>/{suffix}", view_set.as_view({**actions}))
            for suffix, actions in record_routes.items()
        ),
    ]


urlpatterns = [
    path(
        "admin/organisation",
        organisation.OverviewViewSet.as_view({"get": "retrieve", "patch": "update"}),
    ),
    path("admin/time-zones", organisation.OverviewViewSet.as_view({"get": "get_time_zones"})),
    path("admin/audit-entries", organisation.AuditEntryViewSet.as_view({"get": "list"})),
    *route_resource(
        "sites",
        resources.SiteViewSet,
        {
            "checkpoints": {"get": "get_checkpoints"},
            "qr-sheet": {"get": "get_qr_sheet"},
            "replace-code": {"post": "replace_code"},
        },
    ),
    *route_resource(
        "users",
        resources.UserViewSet,
        {"reset-password": {"post": "reset_password"}, "sign-out": {"post": "sign_out"}},
    ),
    *route_resource(
        "checkpoints", resources.CheckpointViewSet, {"replace-code": {"post": "replace_code"}}
    ),
    *route_resource("schedules", resources.ScheduleViewSet, {}),
    *route_resource("contacts", resources.ContactViewSet, {}),
]
