"""Executes one program with no link and no session, for run-on-firmware.ts."""

from executor import execute_run
from outputs import stop_all_outputs
from run import Run
from simulated_board import SimulatedBoard


class ReportLog:
    """Replaces the queue `Run.reports`, as if each report were sent at once."""

    def __init__(self, board):
        self._board = board

    def append(self, report):
        self._board.log_event("report", report)

    def __len__(self):
        return 0


def run_program(code, box_changes, stop_at_ms):
    board = SimulatedBoard()
    run = Run(code.encode())
    run.reports = ReportLog(board)

    def stop_run():
        run.stop_ticks_us = board.get_ticks_us()
        stop_all_outputs(board)

    def set_boxes(boxes):
        board.mat.boxes = boxes

    for change in box_changes:
        board.set_alarm(
            round(change["timeMs"] * 1000), lambda boxes=change["boxes"]: set_boxes(boxes)
        )
    board.set_alarm(round(stop_at_ms * 1000), stop_run)
    board.sleep_us(0)
    execute_run(board, run)
    return {"events": board.events, "pose": board.get_pose(), "durationMs": board.time_us / 1000}
