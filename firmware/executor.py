"""Compiles and executes one program on the main thread."""

import gc
import io
import sys

from board import Board
from drivetrain import Drivetrain
from hooks import Hooks
from instrumentation import HOOKS_NAME, instrument_source
from outputs import Outputs, stop_motors_and_buzzer
from protocol import format_error
from reporter import Reporter
from run import Run
from signals import Signals
from statements import SourceError, split_statements

PROGRAM_FILE_NAME = "<program>"
TRACEBACK_LINE_PREFIX = f'  File "{PROGRAM_FILE_NAME}", line '
TIME_MODULE_NAMES = ("time", "utime")


def execute_run(board: Board, run: Run) -> None:
    """Returns with the motors off and, unless `run` was stopped, with DONE or ERR queued."""
    drivetrain = Drivetrain(board, run)
    reporter = Reporter(board, run, drivetrain)
    hooks = Hooks(run, reporter)
    namespace = {
        "__name__": "__main__",
        "input": _refuse_input,
        "print": reporter.print_values,
        HOOKS_NAME: hooks,
    }
    error: BaseException | None = None
    try:
        _bind_car_module(drivetrain, Signals(Outputs(board, run), drivetrain), reporter)
        _bind_time_module(drivetrain)
        _execute_source(run, namespace)
    except SystemExit:
        pass
    except MemoryError as exception:
        # Nothing below can allocate until the program's objects are released.
        namespace.clear()
        error = exception
    except BaseException as exception:
        error = exception

    stop_motors_and_buzzer(board)
    _unbind_time_module()
    if run.is_stopped():
        return
    reporter.flush_output()
    if error is None:
        run.reports.append("DONE")
    else:
        line_number = hooks.correct_error_line(_get_error_line(error))
        run.reports.append(format_error(line_number, _describe_error(error)))


def _bind_car_module(drivetrain: Drivetrain, signals: Signals, reporter: Reporter) -> None:
    """Imports `car` afresh, so that a mistake such as `car.set_speed = 80` ends with its run."""
    sys.modules.pop("car", None)
    import car

    car.bind_run(drivetrain, signals, reporter)


def _bind_time_module(drivetrain: Drivetrain) -> None:
    """The firmware's own modules are imported already, so they keep MicroPython's `time`."""
    import program_time

    program_time.bind_run(drivetrain)
    for name in TIME_MODULE_NAMES:
        sys.modules[name] = program_time


def _unbind_time_module() -> None:
    sys.modules.pop("program_time", None)
    for name in TIME_MODULE_NAMES:
        sys.modules.pop(name, None)


def _refuse_input(_prompt: object = "") -> str:
    """Replaces `input`, which would wait for the USB console until the board is reset."""
    raise OSError("input() is not available, because the car has no keyboard")


def _execute_source(run: Run, namespace: dict[str, object]) -> None:
    run.raise_if_stopped()
    source = _prepare_source(run)
    gc.collect()
    code = compile(source.decode(), PROGRAM_FILE_NAME, "exec")
    run.raise_if_stopped()
    exec(code, namespace)


def _prepare_source(run: Run) -> bytes:
    source = run.source.replace(b"\r\n", b"\n").replace(b"\r", b"\n")
    statements = split_statements(source)
    run.raise_if_stopped()
    # The original text is compiled first, so that a syntax error describes what the user wrote.
    compile(source.decode(), PROGRAM_FILE_NAME, "exec")
    return instrument_source(source, statements)


def _get_error_line(error: BaseException) -> int:
    """Returns the program's innermost line in the traceback of `error`, or 0."""
    if isinstance(error, SourceError):
        return error.line_number
    traceback = io.StringIO()
    sys.print_exception(error, traceback)  # type: ignore[attr-defined]
    line_number = 0
    for line in traceback.getvalue().split("\n")[1:]:
        if not line.startswith(" "):
            break
        if line.startswith(TRACEBACK_LINE_PREFIX):
            line_number = int(line[len(TRACEBACK_LINE_PREFIX) :].split(",")[0])
    return line_number


def _describe_error(error: BaseException) -> str:
    if isinstance(error, SourceError):
        return error.description
    name, message = type(error).__name__, str(error)
    return f"{name}: {message}" if message else name
