"""Settings come from the environment, and every default is safe for production."""

from datetime import timedelta
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

import django_stubs_ext
import environ

# Makes Django's and DRF's generic classes subscriptable at run time.
django_stubs_ext.monkeypatch()

env = environ.Env()
BASE_DIR = Path(__file__).resolve().parent.parent

SECRET_KEY = env.str("SECRET_KEY")
DEBUG = False

# Every package in watchpost/ that has an apps.py is installed, and its urls.py is included.
WATCHPOST_APPS = sorted(
    f"watchpost.{path.parent.name}" for path in BASE_DIR.glob("watchpost/*/apps.py")
)
INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "corsheaders",
    "drf_spectacular",
    "rest_framework",
    "social_django",
    *WATCHPOST_APPS,
]

# HTTP

PUBLIC_URL = env.str("PUBLIC_URL").rstrip("/")
IS_HTTPS = urlsplit(PUBLIC_URL).scheme == "https"
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=[urlsplit(PUBLIC_URL).hostname])
CORS_ALLOWED_ORIGINS = env.list("CORS_ALLOWED_ORIGINS", default=[])
CORS_ALLOW_HEADERS = [
    "authorization",
    "content-type",
    "range",
    "tus-resumable",
    "upload-length",
    "upload-offset",
]
CORS_EXPOSE_HEADERS = ["content-range", "retry-after", "upload-length", "upload-offset"]

ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"
MIDDLEWARE = [
    "watchpost.core.request_log.RequestLogMiddleware",
    "django.middleware.security.SecurityMiddleware",
    "corsheaders.middleware.CorsMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "djangorestframework_camel_case.middleware.CamelCaseMiddleWare",
]
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]

# BodyLimitMiddleware enforces the limit before Django buffers the body.
MAX_BODY_BYTES = 256 * 1024
DATA_UPLOAD_MAX_MEMORY_SIZE = None

SECURE_SSL_REDIRECT = IS_HTTPS
SECURE_REDIRECT_EXEMPT = [r"^health/"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True

# Cookies serve only the sign-in pages. Their sessions are stored in PostgreSQL.
SESSION_COOKIE_NAME = "watchpost_sign_in"
SESSION_COOKIE_AGE = 15 * 60
SESSION_COOKIE_SECURE = IS_HTTPS
CSRF_COOKIE_SECURE = IS_HTTPS
CSRF_TRUSTED_ORIGINS = [PUBLIC_URL]
CSRF_FAILURE_VIEW = "watchpost.accounts.sign_in.pages.show_csrf_failure"

# PostgreSQL and Redis

DATABASE_POOL_SIZE = env.int("DATABASE_POOL_SIZE", default=10)
DATABASES = {"default": env.db("DATABASE_URL")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": DATABASE_POOL_SIZE,
    "max_idle": 60,
    "timeout": 10,
}
# Applies only to the statements of watchpost.core.prepared_queries.
DATABASES["default"]["OPTIONS"].setdefault("prepare_threshold", 0)
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

REDIS_URL = env.str("REDIS_URL")
REDIS_PREFIX = env.str("REDIS_PREFIX", default="watchpost")

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL], "prefix": REDIS_PREFIX},
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {"global_keyprefix": f"{REDIS_PREFIX}:"}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_BROKER_CONNECTION_RETRY_ON_STARTUP = True
CELERY_TASK_IGNORE_RESULT = True
# A separate worker consumes this queue, so that joining a video never delays an alert's deadline.
CELERY_TASK_ROUTES = {"watchpost.uploads.tasks.*": {"queue": "media"}}
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
# Apps add their entries with watchpost.core.scheduling.register_periodic_task.
CELERY_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {}

# Accounts

AUTH_USER_MODEL = "accounts.User"
SIGN_IN_REDIRECT_URIS = env.list("SIGN_IN_REDIRECT_URIS", default=["watchpost://auth"])
AUTHENTICATION_BACKENDS = ["watchpost.accounts.sign_in.sso.OrganisationBackend"]
SOCIAL_AUTH_PIPELINE = ["watchpost.accounts.sign_in.sso.find_account"]
SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(seconds=env.int("ACCESS_TOKEN_SECONDS", default=15 * 60)),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=90),
}

# API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": [
        "watchpost.accounts.authentication.AccessTokenAuthentication"
    ],
    "DEFAULT_PERMISSION_CLASSES": ["watchpost.core.permissions.RolePermission"],
    "DEFAULT_PARSER_CLASSES": ["watchpost.core.parsers.JsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["djangorestframework_camel_case.render.CamelCaseJSONRenderer"],
    "DEFAULT_PAGINATION_CLASS": "watchpost.core.pagination.CursorPagination",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "watchpost.core.errors.handle_api_exception",
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
    # An error message can echo a lone surrogate from the request, which UTF-8 cannot encode.
    "UNICODE_JSON": False,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Watchpost API",
    "VERSION": "1.1.0",
    "OAS_VERSION": "3.1.0",
    "SCHEMA_PATH_PREFIX": "/",
    "COMPONENT_SPLIT_REQUEST": True,
    "COMPONENT_SPLIT_PATCH": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_SUFFIX": "",
    # The base classes' docstrings describe no particular operation.
    "GET_LIB_DOC_EXCLUDES": "watchpost.core.schema.list_undocumented_classes",
    "POSTPROCESSING_HOOKS": [
        "watchpost.realtime.schema.add_socket_components",
        "watchpost.core.schema.add_error_responses",
        "watchpost.core.schema.require_response_fields",
        "watchpost.core.schema.name_enums",
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "drf_spectacular.hooks.postprocess_schema_enums",
    ],
}

# Mail and media

vars().update(env.email("EMAIL_URL", default="smtp://localhost:25"))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str(
    "DEFAULT_FROM_EMAIL", default=f"Watchpost <no-reply@{urlsplit(PUBLIC_URL).hostname}>"
)

MEDIA_ROOT = env.str("MEDIA_ROOT", default="/var/lib/watchpost/media")
if MEDIA_S3_BUCKET := env.str("MEDIA_S3_BUCKET", default=""):
    # boto3 reads its credentials, region and endpoint from the standard AWS_* variables.
    STORAGES = {
        "default": {
            "BACKEND": "watchpost.uploads.s3.MediaS3Storage",
            "OPTIONS": {"bucket_name": MEDIA_S3_BUCKET},
        }
    }

# Font files for the characters of a QR sheet that Montserrat lacks.
QR_SHEET_FALLBACK_FONTS = env.list("QR_SHEET_FALLBACK_FONTS", default=[])

# Locale and logging

LANGUAGE_CODE = "en-gb"
USE_I18N = False
TIME_ZONE = "UTC"

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "json": {
            "()": "watchpost.core.log_format.RedactingFormatter",
            "fmt": "%(levelname)s %(name)s %(message)s",
            "rename_fields": {"levelname": "level", "name": "logger"},
            "timestamp": True,
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "json"}},
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", default="INFO")},
    "loggers": {
        "django": {"handlers": []},
        # RequestLogMiddleware already logs every 4xx response.
        "django.request": {"level": "ERROR"},
        "uvicorn": {"handlers": [], "propagate": True},
        # Its lines hold query strings, and the sign-in pages carry codes in theirs.
        "uvicorn.access": {"handlers": [], "propagate": False},
        # These log a line per run of each periodic task, and its arguments.
        "celery.app.trace": {"level": "WARNING"},
        "celery.beat": {"level": "WARNING"},
        "celery.worker.strategy": {"level": "WARNING"},
        # It logs about 50 lines per QR sheet.
        "fontTools": {"level": "WARNING"},
    },
}
