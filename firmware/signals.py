"""The lights and the buzzer."""

from drivetrain import Drivetrain
from outputs import LIGHTS_OFF, Outputs

RGB_BY_COLOR = {
    "red": (255, 0, 0),
    "orange": (255, 70, 0),
    "yellow": (255, 170, 0),
    "green": (0, 255, 0),
    "blue": (0, 0, 255),
    "purple": (140, 0, 255),
    "pink": (255, 40, 110),
    "white": (255, 255, 255),
}
DEFAULT_COLOR = "white"

BLINK_PHASE_US = 250_000
# Without this silence, two consecutive beeps would sound like one.
TONE_GAP_US = 50_000


class Signals:
    def __init__(self, outputs: Outputs, drivetrain: Drivetrain) -> None:
        self._outputs = outputs
        self._drivetrain = drivetrain
        self._color = DEFAULT_COLOR
        self._are_lights_on = False

    def reset_state(self) -> None:
        self._color = DEFAULT_COLOR
        self.switch_lights(is_on=False)

    def switch_lights(self, *, is_on: bool) -> None:
        self._are_lights_on = is_on
        self._outputs.set_lights(RGB_BY_COLOR[self._color] if is_on else LIGHTS_OFF)

    def set_color(self, color: str) -> None:
        self._color = color
        self.switch_lights(is_on=True)

    def blink_lights(self, blink_count: int) -> None:
        for _ in range(blink_count):
            self._invert_lights(BLINK_PHASE_US)
            self._drivetrain.wait_us(BLINK_PHASE_US)

    def play_tone(self, frequency_hz: int, duration_us: int) -> None:
        if self._drivetrain.mode == "quiet":
            self._invert_lights(duration_us)
        else:
            self._outputs.set_buzzer(frequency_hz)
            self._drivetrain.wait_us(duration_us)
            self._outputs.set_buzzer(0)
        self._drivetrain.wait_us(TONE_GAP_US)

    def _invert_lights(self, duration_us: int) -> None:
        """Inverts rather than turns on, so that the flash shows when the lights are already on."""
        self.switch_lights(is_on=not self._are_lights_on)
        self._drivetrain.wait_us(duration_us)
        self.switch_lights(is_on=not self._are_lights_on)
