"""Queues a running program's reports, paced so that a loop cannot flood the link."""

import time

from board import Board
from drivetrain import Drivetrain
from protocol import MAX_TEXT_SIZE, format_text
from run import Run

TYPE_CHECKING = False
if TYPE_CHECKING:
    from instrumentation import Marker

MIN_REPORT_INTERVAL_US = 50_000
MAX_QUEUED_REPORT_COUNT = 8


class Reporter:
    def __init__(self, board: Board, run: Run, drivetrain: Drivetrain) -> None:
        self._board = board
        self._run = run
        self._drivetrain = drivetrain
        self._report_ticks_us = time.ticks_add(board.get_ticks_us(), -MIN_REPORT_INTERVAL_US)
        self._partial_line = ""

    def report_step(self, marker: Marker) -> None:
        step, line_number = marker
        self._wait_for_report_interval()
        if line_number is not None:
            self._run.reports.append(f"LINE {line_number}")
        self._run.reports.append(f"STEP {step}")

    def report_iteration(self, marker: Marker, iteration: int) -> None:
        step, _ = marker
        self.report_step(marker)
        self._run.reports.append(f"LOOP {step} {iteration}")

    def report_remote(self, mode: str) -> None:
        self.flush_output()
        self._run.reports.append(f"REMOTE {mode}")

    def print_values(self, *values: object, sep: str = " ", end: str = "\n") -> None:
        """The program's `print`. It reports each completed line."""
        self._run.raise_if_stopped()
        text = self._partial_line + sep.join(str(value) for value in values) + end
        lines = text.split("\n")
        self._partial_line = lines.pop()[:MAX_TEXT_SIZE]
        for line in lines:
            self._wait_for_report_interval()
            self._run.reports.append(f"PRINT {format_text(line)}")

    def flush_output(self) -> None:
        """Reports printed text that no newline has followed."""
        if self._partial_line:
            self._run.reports.append(f"PRINT {format_text(self._partial_line)}")
            self._partial_line = ""

    def _wait_for_report_interval(self) -> None:
        self._run.raise_if_stopped()
        elapsed_us = time.ticks_diff(self._board.get_ticks_us(), self._report_ticks_us)
        # A negative value means that the previous step outlasted the range of ticks_diff.
        if 0 <= elapsed_us < MIN_REPORT_INTERVAL_US:
            self._drivetrain.wait_us(MIN_REPORT_INTERVAL_US - elapsed_us)
        while len(self._run.reports) >= MAX_QUEUED_REPORT_COUNT:
            self._drivetrain.wait_us(MIN_REPORT_INTERVAL_US)
        self._report_ticks_us = self._board.get_ticks_us()
