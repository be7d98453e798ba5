"""Boots main.py with the real board class, on the stub hardware."""

import bluetooth
import machine
import sys
import time

import board
from assertions import assert_equal

CENTRAL = 64
LEFT_FORWARD_PIN = 20


class ScriptedTime:
    """Calls the next action in each sleep, as a callback would. The last one must raise."""

    def __init__(self, actions):
        self._actions = list(actions)
        self.ticks_add = time.ticks_add
        self.ticks_diff = time.ticks_diff
        self.ticks_ms = self.ticks_us = lambda: 0

    def sleep_us(self, _duration_us):
        self._actions.pop(0)()


def boot_firmware(*actions):
    machine.state = machine.State()
    board.time = ScriptedTime(actions)
    sys.modules.pop("main", None)
    __import__("main")


def press_control_c():
    raise KeyboardInterrupt


def test_runs_an_uploaded_program_on_the_motor_pins():
    source = b"import car\ncar.drive_forward(20)"
    duties = []

    def start_program():
        bluetooth.radio.on_notification = lambda _: None
        bluetooth.radio.connect_central(CENTRAL, 247)
        bluetooth.radio.write_from_central(CENTRAL, b"PROGRAM \0\0" + source)
        bluetooth.radio.write_from_central(CENTRAL, f"RUN 1 {len(source)}".encode())

    def press_button():
        duties.append(machine.state.pwms[LEFT_FORWARD_PIN].duty)
        machine.state.pins[0].value(1)
        (tick_timer,) = machine.state.timers
        tick_timer.fire_callback()
        duties.append(machine.state.pwms[LEFT_FORWARD_PIN].duty)

    boot_firmware(start_program, press_button, press_control_c)

    assert_equal(duties, [32767, 0])


def test_returns_to_the_prompt_on_control_c():
    boot_firmware(press_control_c)

    assert_equal(machine.state.reset_count, 0)


def test_resets_the_board_after_an_error_in_the_firmware():
    def raise_memory_error():
        raise MemoryError

    boot_firmware(raise_memory_error)

    assert_equal(machine.state.reset_count, 1)
