from rest_framework.test import APIClient

from watchpost.accounts.tokens import create_session, issue_token_pair


def create_access_token(user):
    return issue_token_pair(create_session(user)).access_token


def create_token_client(token):
    return APIClient(HTTP_AUTHORIZATION=f"Bearer {token}")


def create_client(user):
    """Return a client that is signed in as `user`, in a new session."""
    return create_token_client(create_access_token(user))
