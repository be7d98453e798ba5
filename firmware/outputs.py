"""The program's only access to the motors, lights and buzzer. It enforces the stop flag."""

from board import Board
from run import Run

LIGHTS_OFF = (0, 0, 0)


def stop_motors_and_buzzer(board: Board) -> None:
    board.set_motors(0, 0)
    board.set_buzzer(0)


def stop_all_outputs(board: Board) -> None:
    stop_motors_and_buzzer(board)
    board.set_lights(LIGHTS_OFF)


class Outputs:
    """Checks the flag before and after each write, because a stop can preempt the write itself."""

    def __init__(self, board: Board, run: Run) -> None:
        self._board = board
        self._run = run

    def set_motors(self, left_power: float, right_power: float) -> None:
        self._run.raise_if_stopped()
        self._board.set_motors(left_power, right_power)
        self._revert_if_stopped()

    def set_lights(self, rgb: tuple[int, int, int]) -> None:
        self._run.raise_if_stopped()
        self._board.set_lights(rgb)
        self._revert_if_stopped()

    def set_buzzer(self, frequency_hz: int) -> None:
        self._run.raise_if_stopped()
        self._board.set_buzzer(frequency_hz)
        self._revert_if_stopped()

    def _revert_if_stopped(self) -> None:
        if self._run.is_stopped():
            stop_all_outputs(self._board)
            self._run.raise_if_stopped()
