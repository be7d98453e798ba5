"""MicroPython runs this file after every reset."""

import sys

from ble_transport import BleTransport
from board import Board
from outputs import stop_all_outputs
from runtime import Runtime


def main() -> None:
    board = Board()
    runtime = Runtime(board, BleTransport(board.get_id()))
    try:
        while True:
            runtime.execute_next_run()
    except KeyboardInterrupt:
        # Ctrl-C on the USB console, which is how mpremote gets a prompt.
        stop_all_outputs(board)
    except BaseException as error:
        sys.print_exception(error)  # type: ignore[attr-defined]
        board.reset_hardware()


main()
