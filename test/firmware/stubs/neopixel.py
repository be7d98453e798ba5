"""A stub of MicroPython's `neopixel`. `pin.pixels` holds what was last written."""


class NeoPixel:
    def __init__(self, pin, n):
        self._pin = pin
        self._pixels = [(0, 0, 0)] * n

    def fill(self, pixel):
        self._pixels = [pixel] * len(self._pixels)

    def write(self):
        self._pin.pixels = self._pixels
