"""The hardware. To port the firmware to another car, replace this file and keep `Board`'s API."""

import machine
import sys
import time
from neopixel import NeoPixel

import config

TYPE_CHECKING = False
if TYPE_CHECKING:
    from collections.abc import Callable

MAX_DUTY = 65535
MOTOR_PWM_HZ = 100

# A motor at rest does not start below this duty cycle, so it first gets a full-power pulse.
START_PULSE_THRESHOLD_PERCENT = 35
START_PULSE_MS = 20

# An HC-SR04 needs this interval between measurements, or it receives the previous echo.
SONAR_INTERVAL_MS = 60
SONAR_TRIGGER_US = 10
SONAR_TIMEOUT_US = 15_000
SOUND_CM_PER_US = 0.0343

IS_RP2350 = "RP2350" in sys.implementation._machine
RP2350_GPIO0_PAD_ADDRESS = 0x40038004
PAD_INPUT_ENABLE_BIT = 0x40


def get_pwm_frequency_hz(duty_percent: float) -> int:
    """A low duty cycle gets longer pulses, which give the motor more torque."""
    if duty_percent < 15:
        return 20
    if duty_percent < 20:
        return 50
    return MOTOR_PWM_HZ


def read_pulled_down_pin(pin: machine.Pin, pin_number: int) -> int:
    """Leaves the input buffer of an RP2350 disabled between reads.

    Its leakage would otherwise hold the pin high after the first press (erratum RP2350-E9).
    """
    if not IS_RP2350:
        return pin.value()
    pad_address = RP2350_GPIO0_PAD_ADDRESS + 4 * pin_number
    machine.mem32[pad_address] |= PAD_INPUT_ENABLE_BIT
    level = pin.value()
    machine.mem32[pad_address] &= ~PAD_INPUT_ENABLE_BIT
    return level


class Motor:
    """A DC motor on an H-bridge with one PWM input for each direction."""

    def __init__(self, forward_pin: int, reverse_pin: int, trim: float) -> None:
        self._forward = machine.PWM(machine.Pin(forward_pin), freq=MOTOR_PWM_HZ, duty_u16=0)
        self._reverse = machine.PWM(machine.Pin(reverse_pin), freq=MOTOR_PWM_HZ, duty_u16=0)
        self._trim = trim
        self._power = 0.0
        self._start_pulse_timer = machine.Timer()

    def set_power(self, power: float) -> None:
        is_starting = power != 0 and power * self._power <= 0
        self._power = power
        if is_starting and self._get_duty_percent() < START_PULSE_THRESHOLD_PERCENT:
            self._write_duty(100)
            # The timer applies the power that is current when it fires, so it cannot undo a stop.
            self._start_pulse_timer.init(
                mode=machine.Timer.ONE_SHOT,
                period=START_PULSE_MS,
                callback=lambda _: self._write_duty(self._get_duty_percent()),
            )
        else:
            self._write_duty(self._get_duty_percent())

    def _get_duty_percent(self) -> float:
        dead_band = config.MOTOR_DEAD_BAND_PERCENT
        return dead_band + abs(self._power) * self._trim * (100 - dead_band) / 100

    def _write_duty(self, duty_percent: float) -> None:
        if self._power <= 0:
            self._forward.duty_u16(0)
        if self._power >= 0:
            self._reverse.duty_u16(0)
        if self._power != 0:
            pwm = self._forward if self._power > 0 else self._reverse
            pwm.freq(get_pwm_frequency_hz(duty_percent))
            pwm.duty_u16(int(duty_percent * MAX_DUTY / 100))


class Board:
    """Everything that the firmware needs from a car. All outputs are off after construction."""

    def __init__(self) -> None:
        self._left_motor = Motor(
            config.LEFT_MOTOR_FORWARD_PIN, config.LEFT_MOTOR_REVERSE_PIN, config.LEFT_MOTOR_TRIM
        )
        self._right_motor = Motor(
            config.RIGHT_MOTOR_FORWARD_PIN, config.RIGHT_MOTOR_REVERSE_PIN, config.RIGHT_MOTOR_TRIM
        )
        self._buzzer = machine.PWM(
            machine.Pin(config.BUZZER_PIN), freq=config.BEEP_FREQUENCY_HZ, duty_u16=0
        )
        self._lights = NeoPixel(machine.Pin(config.LIGHTS_PIN), config.LIGHT_COUNT)
        self._lights.write()
        self._button = machine.Pin(config.BUTTON_PIN, machine.Pin.IN, machine.Pin.PULL_DOWN)
        # The first read releases a pin that a press has already latched.
        self.is_button_pressed()
        self._sonar_trigger = machine.Pin(config.SONAR_TRIGGER_PIN, machine.Pin.OUT, value=0)
        self._sonar_echo = machine.Pin(config.SONAR_ECHO_PIN, machine.Pin.IN)
        self._sonar_ticks_ms = time.ticks_add(time.ticks_ms(), -SONAR_INTERVAL_MS)
        self._distance_cm: float | None = None
        self._timer = machine.Timer()
        self._watchdog: machine.WDT | None = None

    def get_id(self) -> bytes:
        return machine.unique_id()

    def set_motors(self, left_power: float, right_power: float) -> None:
        """Each power is a percentage of full speed, from -100 (reverse) to 100."""
        self._left_motor.set_power(left_power)
        self._right_motor.set_power(right_power)

    def set_lights(self, rgb: tuple[int, int, int]) -> None:
        self._lights.fill(tuple(int(channel * config.LIGHT_BRIGHTNESS) for channel in rgb))
        self._lights.write()

    def set_buzzer(self, frequency_hz: int) -> None:
        """A `frequency_hz` of 0 silences the buzzer."""
        if frequency_hz == 0:
            self._buzzer.duty_u16(0)
        else:
            self._buzzer.freq(frequency_hz)
            self._buzzer.duty_u16(MAX_DUTY // 2)

    def measure_distance_cm(self) -> float | None:
        """Returns the distance to the obstacle in front, or None when there is no echo."""
        if not 0 <= time.ticks_diff(time.ticks_ms(), self._sonar_ticks_ms) < SONAR_INTERVAL_MS:
            self._sonar_ticks_ms = time.ticks_ms()
            self._sonar_trigger.value(1)
            time.sleep_us(SONAR_TRIGGER_US)
            self._sonar_trigger.value(0)
            echo_us = machine.time_pulse_us(self._sonar_echo, 1, SONAR_TIMEOUT_US)
            self._distance_cm = None if echo_us < 0 else echo_us * SOUND_CM_PER_US / 2
        return self._distance_cm

    def is_button_pressed(self) -> bool:
        return read_pulled_down_pin(self._button, config.BUTTON_PIN) == 1

    def get_ticks_us(self) -> int:
        """Returns a wrapping counter. Compare two values with `time.ticks_diff`."""
        return time.ticks_us()

    def sleep_us(self, duration_us: int) -> None:
        """Blocks the caller. Timer and BLE callbacks must keep running meanwhile."""
        time.sleep_us(duration_us)

    def start_timer(self, period_ms: int, callback: Callable[[], None]) -> None:
        """Calls `callback` periodically, as a soft interrupt."""
        self._timer.init(
            mode=machine.Timer.PERIODIC, period=period_ms, callback=lambda _: callback()
        )

    def start_watchdog(self, timeout_ms: int) -> None:
        """Has no effect when the watchdog is already running."""
        if self._watchdog is None:
            self._watchdog = machine.WDT(timeout=timeout_ms)

    def feed_watchdog(self) -> None:
        if self._watchdog is not None:
            self._watchdog.feed()

    def reset_hardware(self) -> None:
        machine.reset()
