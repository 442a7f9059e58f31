from django.urls import path

from watchpost.accounts import views
from watchpost.accounts.sign_in import pages

urlpatterns = [
    path("organisations", views.OrganisationSearchViewSet.as_view({"get": "list"})),
    path("auth/sso/start", views.SignInViewSet.as_view({"post": "start_sign_in"})),
    path("auth/token", views.SignInViewSet.as_view({"post": "exchange_code"})),
    path("auth/refresh", views.SessionViewSet.as_view({"post": "refresh_session"})),
    path("auth/sign-out", views.SessionViewSet.as_view({"post": "sign_out"})),
    path("auth/alert-token/revoke", views.AlertTokenViewSet.as_view({"post": "revoke_token"})),
    path("auth/change-password", views.MeViewSet.as_view({"post": "change_password"})),
    path("me", views.MeViewSet.as_view({"get": "retrieve", "patch": "update"})),
    # Pages for the webview.
    path("auth/sign-in/<uuid:attempt_id>", pages.open_sign_in, name="open-sign-in"),
    path("auth/password", pages.sign_in_with_password, name="password-page"),
    path("auth/sso/callback", pages.complete_sso, name="sso-callback"),
]
