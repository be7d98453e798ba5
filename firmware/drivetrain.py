"""Timed movement by dead reckoning, and the obstacle handling of the patrol and careful modes."""

import math
import time

import config
from board import Board
from outputs import Outputs
from run import Run

DEFAULT_SPEED = 50
OBSTACLE_DISTANCE_CM = 15
POLL_INTERVAL_US = 10_000
# A stop cuts the outputs from its callback, so this only bounds the time until the program exits.
STOP_CHECK_INTERVAL_US = 100_000

# The wheel spacing at which the calibrated drive speed gives the calibrated turn rate.
WHEEL_TRACK_CM = (
    2 * config.FULL_SPEED_CM_PER_SECOND / math.radians(config.FULL_SPEED_DEGREES_PER_SECOND)
)


def convert_to_us(seconds: float) -> int:
    return round(seconds * 1_000_000)


def get_drive_duration_us(distance_cm: float, speed: float) -> int:
    return convert_to_us(distance_cm / (config.FULL_SPEED_CM_PER_SECOND * speed / 100))


class Drivetrain:
    """Angles are in degrees, clockwise. Every wait goes through here to watch for obstacles."""

    def __init__(self, board: Board, run: Run) -> None:
        self._board = board
        self._run = run
        self._outputs = Outputs(board, run)
        self.mode: str | None = None
        self._speed: float = DEFAULT_SPEED
        self._heading = 0.0
        self._is_driving = False

    def reset_state(self) -> None:
        self.stop_driving()
        self.mode = None
        self._speed = DEFAULT_SPEED
        self._heading = 0.0

    def set_speed(self, speed: float) -> None:
        self._speed = speed
        self._resume_driving()

    def start_driving(self) -> None:
        self._is_driving = True
        self._resume_driving()

    def stop_driving(self) -> None:
        self._is_driving = False
        self._outputs.set_motors(0, 0)

    def drive_forward(self, distance_cm: float) -> None:
        self.start_driving()
        self._wait_while_driving(get_drive_duration_us(distance_cm, self._speed))
        self.stop_driving()

    def drive_backward(self, distance_cm: float) -> None:
        self._move(-self._speed, -self._speed, get_drive_duration_us(distance_cm, self._speed))

    def turn_by(self, angle: float) -> None:
        """Turns on the spot. A negative `angle` turns left."""
        power = math.copysign(self._speed, angle)
        degrees_per_second = config.FULL_SPEED_DEGREES_PER_SECOND * self._speed / 100
        self._move(power, -power, convert_to_us(abs(angle) / degrees_per_second))
        self._heading = (self._heading + angle) % 360

    def turn_to(self, heading: float) -> None:
        """Turns the shorter way to `heading`. A half turn goes right."""
        angle = (heading - self._heading) % 360
        if angle == 0:
            self.stop_driving()
        else:
            self.turn_by(angle if angle <= 180 else angle - 360)

    def drive_arc(self, radius_cm: float, angle: float) -> None:
        """Drives along a circle. A negative `angle` curves left."""
        ratio = math.copysign(WHEEL_TRACK_CM / 2 / radius_cm, angle)
        # The car's center slows down when the outer wheel would exceed full power.
        speed = min(self._speed, 100 / (1 + abs(ratio)))
        duration_us = get_drive_duration_us(radius_cm * math.radians(abs(angle)), speed)
        self._move(speed * (1 + ratio), speed * (1 - ratio), duration_us)
        self._heading = (self._heading + angle) % 360

    def follow_remote_control(self) -> None:
        """Applies the app's DRIVE values. It ends only by raising `ProgramStopped`."""
        self.stop_driving()
        applied_powers = (0, 0)
        while True:
            powers = self._run.remote_powers
            if powers != applied_powers:
                self._outputs.set_motors(*powers)
                applied_powers = powers
            self._sleep_us(POLL_INTERVAL_US)

    def detect_obstacle(self, distance_cm: float) -> bool:
        self._run.raise_if_stopped()
        measured_cm = self._board.measure_distance_cm()
        return measured_cm is not None and measured_cm <= distance_cm

    def wait_until_clear(self, distance_cm: float) -> None:
        if not self.detect_obstacle(distance_cm):
            return
        self._outputs.set_motors(0, 0)
        while self.detect_obstacle(distance_cm):
            self._sleep_us(POLL_INTERVAL_US)
        self._resume_driving()

    def wait_us(self, duration_us: int) -> None:
        """Waits for `duration_us`, plus the time of any patrol turn that falls within it."""
        self._sleep_us(self._wait_while_driving(duration_us))

    def _resume_driving(self) -> None:
        if self._is_driving:
            self._outputs.set_motors(self._speed, self._speed)

    def _move(self, left_power: float, right_power: float, duration_us: int) -> None:
        self._outputs.set_motors(left_power, right_power)
        self._sleep_us(duration_us)
        self.stop_driving()

    def _wait_while_driving(self, duration_us: int) -> int:
        """Returns the part of `duration_us` that is left when the car is no longer driving."""
        remaining_us = duration_us
        while self._is_driving:
            remaining_us = self._sleep_us(
                remaining_us, until_obstacle=self.mode in ("patrol", "careful")
            )
            if remaining_us == 0:
                break
            if self.mode == "patrol":
                self.turn_by(180)
                self.start_driving()
            else:
                self.stop_driving()
        return remaining_us

    def _sleep_us(self, duration_us: int, *, until_obstacle: bool = False) -> int:
        """Returns the part of `duration_us` that is left at an obstacle, or 0."""
        interval_us = POLL_INTERVAL_US if until_obstacle else STOP_CHECK_INTERVAL_US
        remaining_us = duration_us
        previous_ticks_us = self._board.get_ticks_us()
        while remaining_us > 0:
            if until_obstacle and self.detect_obstacle(OBSTACLE_DISTANCE_CM):
                return remaining_us
            self._board.sleep_us(min(remaining_us, interval_us))
            self._run.raise_if_stopped()
            # A slow move outlasts the range of ticks_diff, so time is subtracted per interval.
            ticks_us = self._board.get_ticks_us()
            remaining_us -= time.ticks_diff(ticks_us, previous_ticks_us)
            previous_ticks_us = ticks_us
        return 0
