"""Checks the Redis server at REDIS_URL, or deletes the keys of a test run's namespace."""

import os

import click
from redis import Redis


def connect_redis() -> Redis:
    return Redis.from_url(os.environ["REDIS_URL"], socket_connect_timeout=5, socket_timeout=5)


@click.group()
def commands() -> None:
    pass


@commands.command("ping")
def ping_server() -> None:
    with connect_redis() as client:
        client.ping()


@commands.command("delete")
@click.argument("namespace")
def delete_keys(namespace: str) -> None:
    with connect_redis() as client:
        for key in client.scan_iter(match=f"{namespace}:*"):
            client.delete(key)


if __name__ == "__main__":
    commands()
