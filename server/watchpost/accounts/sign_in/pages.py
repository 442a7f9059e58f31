"""The pages that the webview shows. A cookie session carries the attempt between them."""

import logging
import secrets
from typing import Any, cast
from urllib.parse import quote, urlencode, urlsplit
from uuid import UUID

from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_GET, require_http_methods
from social_core.exceptions import AuthCanceled, SocialAuthBaseException

from watchpost.accounts.models import SignInAttempt, SignInMethod, User
from watchpost.accounts.sign_in import attempts, sso
from watchpost.accounts.sign_in.password import PasswordForm, authenticate_password
from watchpost.core.throttling import RateLimitError, get_client_address

logger = logging.getLogger(__name__)

ATTEMPT_SESSION_KEY = "sign_in_attempt_id"
CONTENT_SECURITY_POLICY = (
    "default-src 'none'; script-src 'nonce-{nonce}'; style-src 'nonce-{nonce}'; "
    "font-src data:; img-src data:; base-uri 'none'"
)


@require_GET
@never_cache
def open_sign_in(request: HttpRequest, attempt_id: UUID) -> HttpResponse:
    attempt = attempts.open_attempt(attempt_id=attempt_id)
    if attempt is None:
        return _render_expired_page(request)
    request.session.flush()
    request.session[ATTEMPT_SESSION_KEY] = str(attempt.id)
    if attempt.method == SignInMethod.PASSWORD:
        return redirect("password-page")
    try:
        return sso.create_backend(request, attempt.organisation.sso_provider).start()
    except attempts.SignInRefusedError as error:
        return _redirect_to_app(request, attempt, error=str(error))


@require_http_methods(["GET", "POST"])
@never_cache
def sign_in_with_password(request: HttpRequest) -> HttpResponse:
    attempt = _find_attempt(request, SignInMethod.PASSWORD)
    if attempt is None:
        return _render_expired_page(request)

    form = PasswordForm(request.POST if request.method == "POST" else None)
    if form.is_valid():
        try:
            user = authenticate_password(
                organisation_id=attempt.organisation_id,
                client_address=get_client_address(request),
                **form.cleaned_data,
            )
        except (attempts.SignInRefusedError, RateLimitError) as error:
            form.add_error(None, str(error))
        else:
            code = attempts.issue_code(attempt=attempt, user=user)
            return _redirect_to_app(request, attempt, code=code)
    return _render_page(request, "password", form=form, organisation=attempt.organisation)


@require_GET
@never_cache
def complete_sso(request: HttpRequest) -> HttpResponse:
    attempt = _find_attempt(request, SignInMethod.SSO)
    if attempt is None:
        return _render_expired_page(request)

    try:
        user = cast(User, sso.create_backend(request, attempt.organisation.sso_provider).complete())
    except attempts.SignInRefusedError as error:
        message = str(error)
    except AuthCanceled:
        message = "Sign-in was cancelled."
    except SocialAuthBaseException as error:
        # Not the exception's text, which can quote the provider's response.
        details = {"organisation_id": attempt.organisation_id, "code": error.code}
        logger.warning("Single sign-on failed at stage %s", error.stage, extra=details)
        message = "Your organisation's sign-in service didn't complete the sign-in. Try again."
    else:
        code = attempts.issue_code(attempt=attempt, user=user)
        return _redirect_to_app(request, attempt, code=code)
    return _redirect_to_app(request, attempt, error=message)


def show_csrf_failure(request: HttpRequest, reason: str = "") -> HttpResponse:
    return _render_expired_page(request, status=403)


def _find_attempt(request: HttpRequest, method: SignInMethod) -> SignInAttempt | None:
    attempt_id = request.session.get(ATTEMPT_SESSION_KEY)
    attempt = attempts.find_pending_attempt(attempt_id=attempt_id) if attempt_id else None
    return attempt if attempt and attempt.method == method else None


def _redirect_to_app(request: HttpRequest, attempt: SignInAttempt, **query: str) -> HttpResponse:
    request.session.flush()
    separator = "&" if urlsplit(attempt.redirect_uri).query else "?"
    # Django's redirect classes refuse the app's URL scheme. redirect_uri is allow-listed.
    location = f"{attempt.redirect_uri}{separator}{urlencode(query, quote_via=quote)}"
    return HttpResponse(status=303, headers={"Location": location})


def _render_expired_page(request: HttpRequest, status: int = 410) -> HttpResponse:
    response = _render_page(request, "expired")
    response.status_code = status
    return response


def _render_page(request: HttpRequest, page_name: str, **context: Any) -> HttpResponse:
    nonce = secrets.token_urlsafe(16)
    response = render(request, f"accounts/{page_name}.html", {**context, "nonce": nonce})
    response["Content-Security-Policy"] = CONTENT_SECURITY_POLICY.format(nonce=nonce)
    return response
