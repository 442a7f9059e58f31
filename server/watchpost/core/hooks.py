"""Lets an app call the apps above it without importing them."""

from collections.abc import Callable
from typing import Generic, ParamSpec, TypeVar

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


class Hook(Generic[Parameters, Result]):
    """A typed list of handlers.

    The lower app declares a hook in its hooks.py, and higher apps register handlers in
    AppConfig.ready(). Handlers run in the caller's transaction, so an exception rolls it back.
    """

    def __init__(self) -> None:
        self._handlers: list[Callable[Parameters, Result]] = []

    def register(self, handler: Callable[Parameters, Result]) -> None:
        self._handlers.append(handler)

    def run(self, *args: Parameters.args, **kwargs: Parameters.kwargs) -> list[Result]:
        return [handler(*args, **kwargs) for handler in self._handlers]


# Each handler returns whether its components are ready, by name: {"redis": True}.
readiness_checks: Hook[[], dict[str, bool]] = Hook()
