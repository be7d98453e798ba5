"""The calls that `instrumentation` inserts. `marker` is None for an unmarked line."""

from reporter import Reporter
from run import Run

TYPE_CHECKING = False
if TYPE_CHECKING:
    from collections.abc import Iterable, Iterator

    from instrumentation import Marker


class Hooks:
    """Each hook raises `ProgramStopped` after a stop, which ends even a loop with bare `except`."""

    def __init__(self, run: Run, reporter: Reporter) -> None:
        self._run = run
        self._reporter = reporter
        # The last body line of each `while` whose condition has not returned, by header line.
        self._open_conditions: dict[int, int] = {}

    def enter_step(self, marker: Marker | None) -> bool:
        if marker is None:
            self._run.raise_if_stopped()
        else:
            self._reporter.report_step(marker)
        return True

    def iterate_items(self, marker: Marker | None, items: Iterable[object]) -> Iterator[object]:
        for iteration, item in enumerate(items, 1):
            if marker is None:
                self._run.raise_if_stopped()
            else:
                self._reporter.report_iteration(marker, iteration)
            yield item

    def enter_condition(self, marker: Marker | None, header_line: int, body_last_line: int) -> bool:
        self._open_conditions[header_line] = body_last_line
        return self.enter_step(marker)

    def exit_condition(self, header_line: int, value: object) -> object:
        self._open_conditions.pop(header_line, None)
        return value

    def correct_error_line(self, line_number: int) -> int:
        """MicroPython attributes an error in a `while` condition to the last line of the body."""
        for header_line, body_last_line in self._open_conditions.items():
            if header_line < line_number <= body_last_line:
                return header_line
        return line_number
