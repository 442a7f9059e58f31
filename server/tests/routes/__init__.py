"""The access table: one valid request for each operation of the API, and who may make it."""

from tests.routes import accounts, administration, alerts, operations

ROUTES = [*accounts.ROUTES, *alerts.ROUTES, *operations.ROUTES, *administration.ROUTES]


def get_route(operation_key):
    return next(route for route in ROUTES if route.operation_key == operation_key)
