"""Argument checks for the `car` functions. Edited code bypasses the app's clamping."""

TYPE_CHECKING = False
if TYPE_CHECKING:
    from collections.abc import Collection

MAX_COUNT = 20


def check_number(name: str, value: object, minimum: float, maximum: float) -> float:
    if isinstance(value, (int, float)) and minimum <= value <= maximum:
        return value
    raise ValueError(f"{name} must be a number from {minimum} to {maximum}, got {value!r}")


def check_distance(name: str, value: object) -> float:
    return check_number(name, value, 1, 200)


def check_angle(value: object) -> float:
    return check_number("angle", value, 1, 360)


def check_count(name: str, value: object) -> int:
    if isinstance(value, int) and 1 <= value <= MAX_COUNT:
        return value
    raise ValueError(f"{name} must be an integer from 1 to {MAX_COUNT}, got {value!r}")


def check_option(name: str, value: object, options: Collection[str]) -> str:
    """Returns the matching option. Case and surrounding spaces in `value` are ignored."""
    option = value.strip().lower() if isinstance(value, str) else ""
    if option in options:
        return option
    raise ValueError(f"{name} must be one of {', '.join(sorted(options))}, got {value!r}")
