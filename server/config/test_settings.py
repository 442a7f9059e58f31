"""Settings for pytest and the static checks, which need no environment."""

import os

os.environ.setdefault("DATABASE_URL", "postgres://postgres@127.0.0.1:5432/postgres")
os.environ.setdefault("REDIS_URL", "redis://127.0.0.1:6379/0")
os.environ["REDIS_PREFIX"] = os.environ.get("TEST_REDIS_PREFIX", "watchpost-test")
os.environ["SECRET_KEY"] = "a-signing-key-that-only-tests-and-static-checks-use"
os.environ["PUBLIC_URL"] = "http://testserver"

from config.settings import *  # noqa: F403
from config.settings import DATABASES

DATABASES["default"]["TEST"] = {"NAME": os.environ.get("TEST_DATABASE_NAME", "watchpost_test")}
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
