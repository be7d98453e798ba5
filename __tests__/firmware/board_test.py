import machine
import time

import board
import config
from assertions import assert_equal

LEFT_FORWARD, LEFT_REVERSE, RIGHT_FORWARD, RIGHT_REVERSE = 20, 19, 6, 7
BUZZER, LIGHTS, SONAR_TRIGGER, SONAR_ECHO, BUTTON = 16, 18, 14, 15, 0


class FakeTime:
    def __init__(self):
        self.time_ms = 0
        self.ticks_add = time.ticks_add
        self.ticks_diff = time.ticks_diff

    def ticks_ms(self):
        return self.time_ms

    def sleep_us(self, _duration_us):
        pass


def create_board(left_trim=1.0, dead_band_percent=0.0, is_rp2350=False):
    board.IS_RP2350 = is_rp2350
    machine.state = machine.State()
    board.time = FakeTime()
    config.LEFT_MOTOR_TRIM = left_trim
    config.MOTOR_DEAD_BAND_PERCENT = dead_band_percent
    return board.Board()


def get_motor_duties():
    """Returns percentages for left forward, left reverse, right forward and right reverse."""
    pins = (LEFT_FORWARD, LEFT_REVERSE, RIGHT_FORWARD, RIGHT_REVERSE)
    return [round(machine.state.pwms[pin].duty / 655.35) for pin in pins]


def fire_timers():
    for timer in machine.state.timers:
        timer.fire_callback()


def test_starts_with_every_output_off():
    create_board()

    assert_equal([pwm.duty for pwm in machine.state.pwms.values()], [0] * 5)
    assert_equal(machine.state.pins[LIGHTS].pixels, [(0, 0, 0)] * 4)


def test_drives_the_pin_of_each_motors_direction():
    create_board().set_motors(80, -40)

    assert_equal(get_motor_duties(), [80, 0, 0, 40])


def test_releases_the_other_pin_when_a_motor_reverses():
    car = create_board()
    car.set_motors(80, -40)

    car.set_motors(-50, 100)

    assert_equal(get_motor_duties(), [0, 50, 100, 0])


def test_applies_the_trim_to_one_motor():
    create_board(left_trim=0.9).set_motors(100, 100)

    assert_equal(get_motor_duties(), [90, 0, 100, 0])


def test_scales_power_above_the_dead_band_and_keeps_zero_off():
    create_board(dead_band_percent=20).set_motors(50, 0)

    assert_equal(get_motor_duties(), [60, 0, 0, 0])


def test_starts_a_slow_motor_with_a_full_power_pulse_of_20_ms():
    create_board().set_motors(30, 0)
    pulse_duties = get_motor_duties()

    fire_timers()

    assert_equal([(t.mode, t.period) for t in machine.state.timers], [(machine.Timer.ONE_SHOT, 20)])
    assert_equal([pulse_duties, get_motor_duties()], [[100, 0, 0, 0], [30, 0, 0, 0]])


def test_gives_no_start_pulse_to_a_motor_that_is_turning():
    car = create_board()
    car.set_motors(50, 50)

    car.set_motors(30, 30)

    assert_equal(get_motor_duties(), [30, 0, 30, 0])


def test_a_stop_during_the_start_pulse_is_final():
    car = create_board()
    car.set_motors(30, -30)

    car.set_motors(0, 0)
    fire_timers()

    assert_equal(get_motor_duties(), [0, 0, 0, 0])


def test_lowers_the_pwm_frequency_at_low_power():
    car = create_board()
    frequencies_hz = []

    for power in (50, 20, 19, 14):
        car.set_motors(power, power)
        frequencies_hz.append(machine.state.pwms[LEFT_FORWARD].frequency_hz)

    assert_equal(frequencies_hz, [100, 100, 50, 20])


def test_dims_all_four_lights():
    create_board().set_lights((255, 100, 0))

    assert_equal(machine.state.pins[LIGHTS].pixels, [(51, 20, 0)] * 4)


def test_plays_a_tone_as_a_square_wave():
    create_board().set_buzzer(350)

    buzzer = machine.state.pwms[BUZZER]
    assert_equal((buzzer.frequency_hz, buzzer.duty), (350, 32767))


def test_silences_the_buzzer_at_frequency_zero():
    car = create_board()
    car.set_buzzer(350)

    car.set_buzzer(0)

    assert_equal(machine.state.pwms[BUZZER].duty, 0)


def test_measures_the_distance_from_the_echo_of_one_trigger_pulse():
    car = create_board()
    machine.state.pulse_us = 1166

    assert_equal(round(car.measure_distance_cm()), 20)
    assert_equal(machine.state.pins[SONAR_TRIGGER].levels, [0, 1, 0])
    assert_equal(machine.state.timed_pins, [(SONAR_ECHO, 1)])


def test_reports_no_obstacle_for_either_echo_timeout():
    for timeout_code in (-1, -2):
        car = create_board()
        machine.state.pulse_us = timeout_code

        assert_equal(car.measure_distance_cm(), None)


def test_reuses_a_measurement_for_60_ms():
    car = create_board()
    distances_cm = []

    for time_ms, pulse_us in ((0, 1166), (59, 583), (60, 583)):
        board.time.time_ms = time_ms
        machine.state.pulse_us = pulse_us
        distances_cm.append(round(car.measure_distance_cm()))

    assert_equal(distances_cm, [20, 20, 10])


def test_reads_the_button_as_active_high_with_a_pull_down():
    car = create_board()
    button = machine.state.pins[BUTTON]
    was_pressed = car.is_button_pressed()

    button.value(1)

    assert_equal((was_pressed, car.is_button_pressed()), (False, True))
    assert_equal(button.pull, machine.Pin.PULL_DOWN)


def test_enables_the_button_input_of_an_rp2350_only_during_a_read():
    create_board(is_rp2350=True).is_button_pressed()

    assert_equal(machine.state.pins[BUTTON].pad_at_last_read, 0x56)
    assert_equal(machine.mem32[0x40038004], 0x16)


def test_starts_the_watchdog_once_and_feeds_it_only_from_then_on():
    car = create_board()
    car.feed_watchdog()

    car.start_watchdog(2000)
    car.start_watchdog(2000)
    car.feed_watchdog()

    assert_equal([(w.timeout, w.feed_count) for w in machine.state.watchdogs], [(2000, 1)])
