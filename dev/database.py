"""Creates or drops the database in DATABASE_URL, and checks that Redis answers.

Usage: python -m dev.database create|drop
"""

import os
import sys

import psycopg
import redis
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

CONNECT_TIMEOUT_S = 5


def check_redis(redis_url: str) -> None:
    try:
        redis.Redis.from_url(redis_url, socket_connect_timeout=CONNECT_TIMEOUT_S).ping()
    except redis.RedisError as error:
        sys.exit(f"Start Redis, or set REDIS_URL to its address ({error})")


def connect_to_cluster(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(
            database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_S
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"Start PostgreSQL, or set DATABASE_URL to its address ({reason})")


def get_database_name(database_url: str) -> str:
    return str(conninfo_to_dict(database_url)["dbname"])


def create_database(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_cluster(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_cluster(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


if __name__ == "__main__":
    match sys.argv[1:]:
        case ["create"]:
            check_redis(os.environ["REDIS_URL"])
            create_database(os.environ["DATABASE_URL"])
        case ["drop"]:
            drop_database(os.environ["DATABASE_URL"])
        case _:
            sys.exit(__doc__)
