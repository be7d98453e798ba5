"""What a program gets from `import time`: MicroPython's module, with sleeps that Stop can end."""

from time import *  # noqa: F403

from arguments import check_number
from drivetrain import Drivetrain, convert_to_us

_MAX_SLEEP_SECONDS = 86_400

_drivetrain: Drivetrain


def bind_run(drivetrain: Drivetrain) -> None:
    """Called by the firmware before each program. Programs do not call it."""
    global _drivetrain
    _drivetrain = drivetrain


def sleep(seconds: float) -> None:
    _drivetrain.wait_us(convert_to_us(check_number("seconds", seconds, 0, _MAX_SLEEP_SECONDS)))


def sleep_ms(milliseconds: int) -> None:
    sleep(milliseconds / 1000)
