import os
import secrets
import subprocess
import sys

from django.conf import settings

PRODUCTION_ENVIRONMENT = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "PUBLIC_URL": "https://watchpost.example.com",
    "DATABASE_URL": os.environ["DATABASE_URL"],
    "REDIS_URL": os.environ["REDIS_URL"],
}


def run_deployment_check(environment):
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"]
    return subprocess.run(
        command, cwd=settings.BASE_DIR, env=environment, capture_output=True, text=True
    )


def test_the_required_settings_alone_pass_the_deployment_check():
    result = run_deployment_check(PRODUCTION_ENVIRONMENT)

    assert result.returncode == 0, result.stderr


def test_the_secret_key_has_no_default():
    environment = PRODUCTION_ENVIRONMENT.copy()
    del environment["SECRET_KEY"]

    assert "Set the SECRET_KEY environment variable" in run_deployment_check(environment).stderr
