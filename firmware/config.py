"""Pins and calibration. The defaults are for a Kitronik 5335 with a Raspberry Pi Pico 2 W."""

# GPIO numbers
LEFT_MOTOR_FORWARD_PIN = 20
LEFT_MOTOR_REVERSE_PIN = 19
RIGHT_MOTOR_FORWARD_PIN = 6
RIGHT_MOTOR_REVERSE_PIN = 7
BUZZER_PIN = 16
LIGHTS_PIN = 18
SONAR_TRIGGER_PIN = 14
SONAR_ECHO_PIN = 15
BUTTON_PIN = 0

# Calibration. The car has no wheel encoders, so every distance and angle is timed from these.
FULL_SPEED_CM_PER_SECOND = 30.0
FULL_SPEED_DEGREES_PER_SECOND = 240.0
# Duty cycle multipliers from 0 to 1. Lower the faster motor's until the car drives straight.
LEFT_MOTOR_TRIM = 1.0
RIGHT_MOTOR_TRIM = 1.0
# The duty cycle, in percent, below which the wheels do not turn.
MOTOR_DEAD_BAND_PERCENT = 0.0

# Lights and buzzer
LIGHT_COUNT = 4
LIGHT_BRIGHTNESS = 0.2
HORN_FREQUENCY_HZ = 350
BEEP_FREQUENCY_HZ = 1800
