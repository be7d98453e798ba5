"""The Python side of micropython.ts."""

import json

import host


def handle_call(request_json):
    request = json.loads(request_json)
    function = getattr(__import__(request["moduleName"]), request["functionName"])
    return json.dumps(function(*request["args"]))


def exchange_message(reply):
    """Sends `reply` from within a call, and blocks until the test's next message."""
    return json.loads(host.exchange_json(json.dumps(reply)))


def list_tests(module_name):
    return sorted(name for name in dir(__import__(module_name)) if name.startswith("test_"))
