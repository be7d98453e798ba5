"""The protocol's state machine. Only callbacks call it, and they never preempt each other."""

import time

from ble_transport import BleTransport
from board import Board
from outputs import stop_all_outputs
from protocol import MAX_PROGRAM_SIZE, format_error, is_status, parse_command
from run import Run

KEEP_ALIVE_TIMEOUT_US = 3_000_000
DRIVE_TIMEOUT_US = 500_000
WATCHDOG_TIMEOUT_MS = 2000

IDENTIFY_PROGRAM = b"""import car
for color in ("green", "white", "green", "white"):
    car.set_light_color(color)
    car.play_beep()
car.turn_lights_off()
"""


class Session:
    def __init__(self, board: Board, transport: BleTransport) -> None:
        self._board = board
        self._transport = transport
        self._upload = bytearray(MAX_PROGRAM_SIZE)
        self._received_size = 0
        self._run_id: int | None = None
        self._status = "STOP"
        self._keep_alive_ticks_us = 0
        self._drive_ticks_us = 0
        # The run whose reports go to the app. The run of an IDENTIFY is never reported.
        self._reported_run: Run | None = None
        # The main thread reads this and executes it.
        self.latest_run: Run | None = None

    def handle_command(self, data: bytes) -> None:
        command = parse_command(data)
        if command is None:
            return
        if command.name == "PROGRAM":
            self._handle_program(command.arguments[0], command.payload)
        elif command.name == "RUN":
            self._handle_run(*command.arguments)
        elif command.name == "STOP":
            self._handle_stop()
        elif command.name == "DRIVE":
            self._handle_drive(*command.arguments)
        elif command.name == "IDENTIFY" and not self._is_running():
            self.latest_run = Run(IDENTIFY_PROGRAM)

    def handle_disconnect(self) -> None:
        self._stop_run()
        self._received_size = 0
        self._run_id = None

    def handle_tick(self) -> None:
        """Sends queued reports, and checks the button and the timeouts."""
        self._transport.flush_backlog()
        if not self._transport.has_backlog():
            self._forward_reports()
        run = self._reported_run
        if run is None or run.has_exited:
            return
        is_keep_alive_missed = self._has_elapsed(self._keep_alive_ticks_us, KEEP_ALIVE_TIMEOUT_US)
        if is_keep_alive_missed or self._board.is_button_pressed():
            self._handle_stop()
        elif self._has_elapsed(self._drive_ticks_us, DRIVE_TIMEOUT_US):
            run.remote_powers = (0, 0)

    def _handle_program(self, offset: int, payload: bytes) -> None:
        self._stop_run()
        self._run_id = None
        end = offset + len(payload)
        if offset <= self._received_size and end <= MAX_PROGRAM_SIZE:
            self._upload[offset:end] = payload
            self._received_size = end

    def _handle_run(self, run_id: int, length: int) -> None:
        self._keep_alive_ticks_us = self._board.get_ticks_us()
        if run_id == self._run_id:
            self._send_report(f"RUN {run_id}")
            self._send_report(self._status)
            return
        self._stop_run()
        self._run_id = run_id
        self._send_report(f"RUN {run_id}")
        if length != self._received_size:
            self._send_report(format_error(0, "Upload incomplete"))
            return
        self._status = "STEP 0"
        self._board.start_watchdog(WATCHDOG_TIMEOUT_MS)
        self.latest_run = self._reported_run = Run(bytes(memoryview(self._upload)[:length]))

    def _handle_stop(self) -> None:
        # The run id is kept, so that a late keep-alive cannot restart the program.
        self._stop_run()
        self._received_size = 0
        self._send_report("STOP")

    def _handle_drive(self, left_power: int, right_power: int) -> None:
        if self._reported_run is not None and self._status.startswith("REMOTE"):
            self._drive_ticks_us = self._board.get_ticks_us()
            self._reported_run.remote_powers = (left_power, right_power)

    def _is_running(self) -> bool:
        return self.latest_run is not None and not self.latest_run.has_exited

    def _stop_run(self) -> None:
        """Sets the stop flag, cuts the outputs and drops the reports that the run has queued."""
        if self.latest_run is not None:
            self.latest_run.stop_ticks_us = self._board.get_ticks_us()
            stop_all_outputs(self._board)
        self.latest_run = self._reported_run = None

    def _forward_reports(self) -> None:
        while self._reported_run is not None and self._reported_run.reports:
            self._send_report(self._reported_run.reports.pop(0))

    def _send_report(self, report: str) -> None:
        if is_status(report):
            self._status = report
        self._transport.send_data(report.encode() + b"\n")

    def _has_elapsed(self, start_ticks_us: int, duration_us: int) -> bool:
        return time.ticks_diff(self._board.get_ticks_us(), start_ticks_us) >= duration_us
