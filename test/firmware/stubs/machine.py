"""A stub of MicroPython's `machine` for the rp2 port. It records what the firmware sets."""


class State:
    def __init__(self):
        self.pins = {}
        self.pwms = {}
        self.timers = []
        self.watchdogs = []
        self.pulse_us = -2
        self.timed_pins = []
        self.reset_count = 0


state = State()
# The RP2350's pad register of GPIO 0, with its input buffer and pull-down enabled.
mem32 = {0x40038004: 0x56}


class Pin:
    IN = 0
    OUT = 1
    PULL_DOWN = 2

    def __init__(self, number, mode=None, pull=None, *, value=0):
        self.number = number
        self.mode = mode
        self.pull = pull
        self.levels = [value]
        state.pins[number] = self

    def value(self, level=None):
        if level is not None:
            self.levels.append(level)
        self.pad_at_last_read = mem32[0x40038004]
        return self.levels[-1]


class PWM:
    def __init__(self, pin, *, freq, duty_u16):
        self.freq(freq)
        self.duty_u16(duty_u16)
        state.pwms[pin.number] = self

    def freq(self, frequency_hz):
        if frequency_hz < 8:
            raise ValueError(f"frequency_hz must be at least 8, got {frequency_hz}")
        self.frequency_hz = frequency_hz

    def duty_u16(self, duty):
        if not isinstance(duty, int) or not 0 <= duty <= 65535:
            raise ValueError(f"duty must be an integer from 0 to 65535, got {duty}")
        self.duty = duty


class Timer:
    ONE_SHOT = 0
    PERIODIC = 1

    def init(self, *, mode, period, callback):
        self.mode = mode
        self.period = period
        self.callback = callback
        if self not in state.timers:
            state.timers.append(self)

    def fire_callback(self):
        self.callback(self)


class WDT:
    def __init__(self, *, timeout):
        self.timeout = timeout
        self.feed_count = 0
        state.watchdogs.append(self)

    def feed(self):
        self.feed_count += 1


def time_pulse_us(pin, pulse_level, _timeout_us):
    state.timed_pins.append((pin.number, pulse_level))
    return state.pulse_us


def unique_id():
    return b"\xe6\x61\x41\x04\x03\x2b\x7f\x3a"


def reset():
    state.reset_count += 1
