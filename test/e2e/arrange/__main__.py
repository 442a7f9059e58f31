"""Runs the functions of this package for the end-to-end tests.

Reads one {"function": "module.name", "arguments": {...}} per line of stdin, and answers each with
one {"result": ...} or {"error": ...} line. One process serves a whole run, so Django loads once.
"""

import contextlib
import importlib
import json
import sys
import traceback
from typing import Any

import django
from django.core.serializers.json import DjangoJSONEncoder


def handle_request(request: dict[str, Any]) -> str:
    module_name, function_name = request["function"].split(".")
    try:
        function = getattr(importlib.import_module(f"arrange.{module_name}"), function_name)
        with contextlib.redirect_stdout(sys.stderr):
            result = function(**request["arguments"])
        return json.dumps({"result": result}, cls=DjangoJSONEncoder)
    except Exception:
        return json.dumps({"error": traceback.format_exc()})


django.setup()
for line in sys.stdin:
    sys.stdout.write(handle_request(json.loads(line)) + "\n")
