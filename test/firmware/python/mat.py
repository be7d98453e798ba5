"""A differential-drive car on a mat. The coordinates are those of board-event.ts."""

import math

# The simulated car's physics, deliberately not read from the firmware's calibration.
FULL_SPEED_CM_PER_SECOND = 30
FULL_SPEED_RADIANS_PER_SECOND = math.radians(240)
SENSOR_OFFSET_CM = 6
EPSILON = 1e-9


class Mat:
    def __init__(self):
        self.boxes = []
        self._x = self._y = self._heading = 0.0

    def move_car(self, left_power, right_power, seconds):
        """Integrates constant motor powers exactly, as a line or a circular arc."""
        distance = (left_power + right_power) / 200 * FULL_SPEED_CM_PER_SECOND * seconds
        half_angle = (left_power - right_power) / 400 * FULL_SPEED_RADIANS_PER_SECOND * seconds
        chord = distance * math.sin(half_angle) / half_angle if half_angle else distance
        self._x += chord * math.sin(self._heading + half_angle)
        self._y += chord * math.cos(self._heading + half_angle)
        self._heading += 2 * half_angle

    def get_pose(self):
        return {"x": self._x, "y": self._y, "heading": math.degrees(self._heading) % 360}

    def cast_ray(self):
        """Returns the distance from the car's front to the nearest box ahead, or None."""
        dx, dy = math.sin(self._heading), math.cos(self._heading)
        x, y = self._x + SENSOR_OFFSET_CM * dx, self._y + SENSOR_OFFSET_CM * dy
        distances = []
        for box in self.boxes:
            x_entry, x_exit = intersect_slab(x, dx, box["minX"], box["maxX"])
            y_entry, y_exit = intersect_slab(y, dy, box["minY"], box["maxY"])
            distance = max(0, x_entry, y_entry)
            if distance <= min(x_exit, y_exit):
                distances.append(distance)
        # Rounding keeps float noise from deciding a reading of exactly the threshold.
        return round(min(distances), 3) if distances else None


def intersect_slab(origin, direction, minimum, maximum):
    """Returns the distances at which a ray enters and exits the range on one axis."""
    if abs(direction) < EPSILON:
        return (-math.inf, math.inf) if minimum <= origin <= maximum else (math.inf, -math.inf)
    return sorted(((minimum - origin) / direction, (maximum - origin) / direction))
