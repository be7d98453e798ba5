"""The module that programs import. Distances are in centimeters and angles in degrees."""

import config
from arguments import check_angle, check_count, check_distance, check_number, check_option
from drivetrain import Drivetrain, convert_to_us
from reporter import Reporter
from signals import RGB_BY_COLOR, Signals

_MODES = ("grid", "tank", "rc", "patrol", "dash", "careful", "quiet")
_REMOTE_MODES = ("tank", "rc")
_SPEED_BY_MODE = {"dash": 100, "careful": 30}
_HEADING_BY_DIRECTION = {"forward": 0, "right": 90, "backward": 180, "left": 270}
_GRID_SQUARE_CM = 15
_GRID_ANGLE = 90
_HORN_DURATION_US = 600_000
_BEEP_DURATION_US = 200_000

_drivetrain: Drivetrain
_signals: Signals
_reporter: Reporter


def bind_run(drivetrain: Drivetrain, signals: Signals, reporter: Reporter) -> None:
    """Called by the firmware before each program. Programs do not call it."""
    global _drivetrain, _signals, _reporter
    _drivetrain, _signals, _reporter = drivetrain, signals, reporter


def start_program() -> None:
    _drivetrain.reset_state()
    _signals.reset_state()


def end_program() -> None:
    """Ends the program, or hands the motors to the app until Stop in the tank and rc modes."""
    _drivetrain.stop_driving()
    if _drivetrain.mode in _REMOTE_MODES:
        _reporter.report_remote(_drivetrain.mode)
        _drivetrain.follow_remote_control()
    raise SystemExit


def set_mode(mode: str) -> None:
    mode = check_option("mode", mode, _MODES)
    _drivetrain.mode = mode
    if mode in _SPEED_BY_MODE:
        _drivetrain.set_speed(_SPEED_BY_MODE[mode])


def set_speed(speed: float) -> None:
    _drivetrain.set_speed(check_number("speed", speed, 1, 100))


def wait_seconds(seconds: float) -> None:
    _drivetrain.wait_us(convert_to_us(check_number("seconds", seconds, 0.1, 30)))


def detect_obstacle(distance: float) -> bool:
    return _drivetrain.detect_obstacle(check_distance("distance", distance))


def wait_until_clear(distance: float) -> None:
    _drivetrain.wait_until_clear(check_distance("distance", distance))


def start_driving() -> None:
    """Returns at once. The car drives forward until another movement or the program's end."""
    _drivetrain.start_driving()


def stop_driving() -> None:
    _drivetrain.stop_driving()


def drive_forward(distance: float) -> None:
    _drivetrain.drive_forward(_snap_to_grid(check_distance("distance", distance), _GRID_SQUARE_CM))


def drive_backward(distance: float) -> None:
    _drivetrain.drive_backward(_snap_to_grid(check_distance("distance", distance), _GRID_SQUARE_CM))


def turn_left(angle: float) -> None:
    _drivetrain.turn_by(-_snap_to_grid(check_angle(angle), _GRID_ANGLE))


def turn_right(angle: float) -> None:
    _drivetrain.turn_by(_snap_to_grid(check_angle(angle), _GRID_ANGLE))


def drive_arc(direction: str, radius: float, angle: float) -> None:
    sign = 1 if check_option("direction", direction, ("left", "right")) == "right" else -1
    _drivetrain.drive_arc(check_distance("radius", radius), sign * check_angle(angle))


def set_direction(direction: str) -> None:
    """Faces `direction`, relative to the heading at `start_program`."""
    direction = check_option("direction", direction, _HEADING_BY_DIRECTION)
    _drivetrain.turn_to(_HEADING_BY_DIRECTION[direction])


def spin_full_turns(turn_count: int) -> None:
    _drivetrain.turn_by(360 * check_count("turn_count", turn_count))


def turn_lights_on() -> None:
    _signals.switch_lights(is_on=True)


def turn_lights_off() -> None:
    _signals.switch_lights(is_on=False)


def set_light_color(color: str) -> None:
    _signals.set_color(check_option("color", color, RGB_BY_COLOR))


def blink_lights(blink_count: int) -> None:
    _signals.blink_lights(check_count("blink_count", blink_count))


def play_horn() -> None:
    _signals.play_tone(config.HORN_FREQUENCY_HZ, _HORN_DURATION_US)


def play_beep() -> None:
    _signals.play_tone(config.BEEP_FREQUENCY_HZ, _BEEP_DURATION_US)


def _snap_to_grid(value: float, unit: int) -> float:
    """In grid mode, rounds `value` half up to a multiple of `unit`, and to at least one."""
    if _drivetrain.mode != "grid":
        return value
    return max(1, int(value / unit + 0.5)) * unit
