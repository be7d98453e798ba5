"""A stand-in for `board.Board` on a virtual clock. It logs its outputs and moves a car on a mat."""

import time

from mat import Mat
from run import Run

# The counter wraps 1.5 s after power-on, so every test of a few seconds covers the wrap.
INITIAL_TICKS_US = time.ticks_add(0, -1_500_000)
TICKS_MASK = time.ticks_add(0, -1)

# WebAssembly has no interrupts, so a loop that never sleeps would never advance the clock.
# Instead, this many checks of the stop flag without a sleep cost this much time.
BUSY_CHECK_COUNT = 100
BUSY_DURATION_US = 10_000

raise_if_stopped = Run.raise_if_stopped


class SimulatedBoard:
    def __init__(self):
        self.mat = Mat()
        self.events = []
        self.time_us = 0
        self._outputs = {"motors": (0, 0), "lights": (0, 0, 0), "buzzer": 0}
        self._pose_time_us = 0
        self._alarms = []
        self._check_count = 0
        Run.raise_if_stopped = lambda run: self._check_stop_flag(run)

    def set_motors(self, left_power, right_power):
        self._update_pose()
        self._set_output("motors", (left_power, right_power))

    def set_lights(self, rgb):
        self._set_output("lights", rgb)

    def set_buzzer(self, frequency_hz):
        self._set_output("buzzer", frequency_hz)

    def measure_distance_cm(self):
        if not self.mat.boxes:
            return None
        self._update_pose()
        return self.mat.cast_ray()

    def get_ticks_us(self):
        return (INITIAL_TICKS_US + self.time_us) & TICKS_MASK

    def sleep_us(self, duration_us):
        self._check_count = 0
        end_us = self.time_us + duration_us
        while self._alarms and self._alarms[0][0] <= end_us:
            self.time_us, callback = self._alarms.pop(0)
            callback()
        self.time_us = end_us

    def set_alarm(self, time_us, callback):
        """Calls `callback` from within the sleep that spans `time_us`, like a soft interrupt."""
        index = sum(1 for alarm_time_us, _ in self._alarms if alarm_time_us <= time_us)
        self._alarms.insert(index, (time_us, callback))

    def log_event(self, event_type, value):
        self.events.append({"timeMs": self.time_us / 1000, "type": event_type, "value": value})

    def get_pose(self):
        self._update_pose()
        return self.mat.get_pose()

    def _set_output(self, name, value):
        if value != self._outputs[name]:
            self._outputs[name] = value
            self.log_event(name, value)

    def _update_pose(self):
        left_power, right_power = self._outputs["motors"]
        self.mat.move_car(left_power, right_power, (self.time_us - self._pose_time_us) / 1_000_000)
        self._pose_time_us = self.time_us

    def _check_stop_flag(self, run):
        self._check_count += 1
        if self._check_count >= BUSY_CHECK_COUNT:
            self.sleep_us(BUSY_DURATION_US)
        raise_if_stopped(run)
