from assertions import assert_equal
from outputs import Outputs, stop_all_outputs
from run import ProgramStopped, Run
from simulated_board import SimulatedBoard


class PreemptedBoard(SimulatedBoard):
    """Handles a stop after the program's check of the stop flag and before its motor write."""

    def __init__(self, run):
        super().__init__()
        self._run = run

    def set_motors(self, left_power, right_power):
        if not self._run.is_stopped():
            self._run.stop_ticks_us = self.get_ticks_us()
            stop_all_outputs(self)
        super().set_motors(left_power, right_power)


def test_reverts_a_motor_write_that_a_stop_preempted():
    run = Run(b"")
    board = PreemptedBoard(run)

    try:
        Outputs(board, run).set_motors(50, 50)
    except ProgramStopped:
        assert_equal([event["value"] for event in board.events], [(50, 50), (0, 0)])
    else:
        raise AssertionError("expected ProgramStopped")
