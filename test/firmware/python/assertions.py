def assert_equal(actual, expected):
    """MicroPython's `assert` does not show the values that it compared."""
    if actual != expected:
        raise AssertionError(f"expected {expected!r}, got {actual!r}")
