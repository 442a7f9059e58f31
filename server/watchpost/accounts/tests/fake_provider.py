"""An OpenID Connect provider at the HTTP boundary, which signs real ID tokens."""

import json
import time
import uuid
from urllib.parse import parse_qsl

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from django.test import Client
from jwt.algorithms import RSAAlgorithm

from watchpost.accounts.models import SsoProvider
from watchpost.accounts.sign_in.attempts import calculate_code_challenge
from watchpost.accounts.tests.sign_in_flow import get_redirect_query, start_sign_in

CLIENT_ID = "watchpost"
CLIENT_SECRET = "client-secret"


class FakeProvider:
    def __init__(self, http_mock):
        self.issuer = f"https://{uuid.uuid4().hex}.example.com"
        self.private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
        public_key = RSAAlgorithm.to_jwk(self.private_key.public_key(), as_dict=True)
        http_mock.get(f"{self.issuer}/jwks", json={"keys": [public_key]})
        http_mock.add_callback("POST", f"{self.issuer}/token", self._respond_with_tokens)
        http_mock.add_callback("GET", f"{self.issuer}/userinfo", self._respond_with_userinfo)

    def attach_to(self, organisation):
        SsoProvider.objects.create(
            organisation=organisation,
            issuer=self.issuer,
            client_id=CLIENT_ID,
            client_secret=CLIENT_SECRET,
            authorization_url=f"{self.issuer}/authorize",
            token_url=f"{self.issuer}/token",
            userinfo_url=f"{self.issuer}/userinfo",
            jwks_url=f"{self.issuer}/jwks",
        )
        return self

    def sign_in(self, organisation, *, callback_query=None, userinfo=None, signer=None, **claims):
        """Return the query of the final redirect to the app: its code, or its error."""
        webview = Client()
        redirect = webview.get(start_sign_in(organisation, "sso").json()["url"])
        self.authorization_query = get_redirect_query(redirect)
        self.claims = {"sub": "subject-1", **claims}
        self.userinfo = userinfo or {}
        self.signer = signer or self
        query = {"state": self.authorization_query["state"], "code": "provider-code"}
        return get_redirect_query(webview.get("/auth/sso/callback", query | (callback_query or {})))

    def _respond_with_tokens(self, request):
        self.token_request = request
        code_verifier = dict(parse_qsl(request.body))["code_verifier"]
        assert calculate_code_challenge(code_verifier) == self.authorization_query["code_challenge"]
        now = int(time.time())
        claims = {
            "iss": self.signer.issuer,
            "aud": CLIENT_ID,
            "iat": now,
            "exp": now + 300,
            "nonce": self.authorization_query["nonce"],
            **self.claims,
        }
        id_token = jwt.encode(claims, jwt.Key.load(self.signer.private_key, "RS256"))
        body = {"access_token": "provider-token", "token_type": "Bearer", "id_token": id_token}
        return 200, {}, json.dumps(body)

    def _respond_with_userinfo(self, request):
        return 200, {}, json.dumps({"sub": self.claims["sub"], **self.userinfo})
