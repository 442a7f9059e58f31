"""Drives the sign-in flow as the app and its webview do."""

from urllib.parse import parse_qsl, urlsplit

from django.test import Client
from rest_framework.test import APIClient

# The example of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"
PASSWORD = "correct horse 42"


def start_sign_in(organisation, method, **overrides):
    body = {
        "organisationId": organisation.id,
        "method": method,
        "codeChallenge": CODE_CHALLENGE,
        "redirectUri": "watchpost://auth",
    }
    return APIClient().post("/auth/sso/start", body | overrides)


def open_password_page(organisation, **client_options):
    webview = Client(**client_options)
    webview.get(start_sign_in(organisation, "password").json()["url"], follow=True)
    return webview


def submit_password(organisation, email, password=PASSWORD, **client_options):
    webview = open_password_page(organisation, **client_options)
    return webview.post("/auth/password", {"email": email, "password": password})


def get_redirect_query(response):
    return dict(parse_qsl(urlsplit(response["Location"]).query))


def get_code(user):
    return get_redirect_query(submit_password(user.organisation, user.email))["code"]


def exchange_code(code, code_verifier=CODE_VERIFIER):
    return APIClient().post("/auth/token", {"code": code, "codeVerifier": code_verifier})


def sign_in(user):
    return exchange_code(get_code(user)).json()
