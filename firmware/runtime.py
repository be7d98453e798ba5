"""Connects the session, which runs in callbacks, to the main thread, which runs programs."""

import time

from ble_transport import BleTransport
from board import Board
from executor import execute_run
from run import Run
from session import Session

TICK_PERIOD_MS = 20
IDLE_SLEEP_US = 20_000
EXIT_TIMEOUT_US = 1_000_000


class Runtime:
    def __init__(self, board: Board, transport: BleTransport) -> None:
        self._board = board
        self._session = Session(board, transport)
        self._executing_run: Run | None = None
        transport.start_server(self._session.handle_command, self._session.handle_disconnect)
        board.start_timer(TICK_PERIOD_MS, self._handle_tick)

    def execute_next_run(self) -> None:
        """Executes the pending run until it exits, or sleeps briefly when there is none."""
        run = self._session.latest_run
        if run is None or run.has_exited:
            self._board.sleep_us(IDLE_SLEEP_US)
            return
        self._executing_run = run
        execute_run(self._board, run)
        self._executing_run = None
        run.has_exited = True

    def _handle_tick(self) -> None:
        self._session.handle_tick()
        if self._has_exit_timed_out():
            self._board.reset_hardware()
        # A native loop blocks this callback, and so the watchdog resets the board.
        self._board.feed_watchdog()

    def _has_exit_timed_out(self) -> bool:
        """Whether a stopped program is still executing, in code that reaches no hook."""
        run = self._executing_run
        if run is None or run.stop_ticks_us is None:
            return False
        return time.ticks_diff(self._board.get_ticks_us(), run.stop_ticks_us) >= EXIT_TIMEOUT_US
