"""Runs the whole firmware on a stub radio, in lockstep with firmware-car.ts."""

import bluetooth

from ble_transport import BleTransport
from bridge import exchange_message
from runtime import Runtime
from simulated_board import SimulatedBoard

CONNECTION_HANDLE = 64


class ConnectedBoard(SimulatedBoard):
    """Adds the timer, watchdog and button that only the runtime and the session use."""

    def __init__(self):
        super().__init__()
        self.controls = {"isButtonPressed": False, "areCallbacksBlocked": False}
        self.on_reset = None
        self._watchdog_timeout_us = None
        self._feed_time_us = 0

    def is_button_pressed(self):
        return self.controls["isButtonPressed"]

    def start_timer(self, period_ms, callback):
        def handle_alarm():
            self.set_alarm(self.time_us + period_ms * 1000, handle_alarm)
            if not self.controls["areCallbacksBlocked"]:
                callback()
            timeout_us = self._watchdog_timeout_us
            if timeout_us is not None and self.time_us - self._feed_time_us >= timeout_us:
                self.reset_hardware("watchdog")

        self.set_alarm(period_ms * 1000, handle_alarm)

    def start_watchdog(self, timeout_ms):
        if self._watchdog_timeout_us is None:
            self._watchdog_timeout_us = timeout_ms * 1000
            self.feed_watchdog()

    def feed_watchdog(self):
        self._feed_time_us = self.time_us

    def reset_hardware(self, cause="requested"):
        self.log_event("reset", cause)
        self.on_reset()


class ConnectedCar:
    def __init__(self):
        self._board = ConnectedBoard()
        self._board.on_reset = self._halt_forever
        self._runtime = Runtime(self._board, BleTransport(b"\x7f\x3a"))
        self._radio = bluetooth.radio
        self._radio.on_notification = lambda data: self._board.log_event("notification", list(data))
        self._is_powered = True

    def run_until_power_off(self):
        self._board.set_alarm(0, self._serve_messages)
        while self._is_powered:
            self._runtime.execute_next_run()
        return {"events": []}

    def _serve_messages(self):
        """Applies the test's messages, in callback context, until one lets the clock advance."""
        while True:
            message = self._exchange_events()
            action = message["action"]
            if action == "advance":
                self._board.set_alarm(message["timeMs"] * 1000, self._serve_messages)
                return
            if action == "power-off":
                self._is_powered = False
                self._radio.disconnect_central(CONNECTION_HANDLE)
                return
            if action == "connect":
                self._radio.connect_central(CONNECTION_HANDLE, message["mtu"])
            elif action == "disconnect":
                self._radio.disconnect_central(CONNECTION_HANDLE)
            elif action == "write":
                self._radio.write_from_central(CONNECTION_HANDLE, bytes(message["bytes"]))
            elif action == "set-controls":
                self._board.controls.update(message["controls"])
            elif action == "set-congested":
                self._radio.is_congested = message["isCongested"]

    def _exchange_events(self):
        events, self._board.events = self._board.events, []
        return exchange_message({"events": events})

    def _halt_forever(self):
        """A program cannot be unwound from outside, so the test replaces the interpreter."""
        while True:
            self._exchange_events()


def run_car():
    return ConnectedCar().run_until_power_off()
