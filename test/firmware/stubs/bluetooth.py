"""A stub of MicroPython's `bluetooth`, with the limits of the real one and a central's actions."""

import errno

FLAG_WRITE = 0x08
FLAG_NOTIFY = 0x10

DEFAULT_BUFFER_SIZE = 20
DEFAULT_MTU = 23
MAX_ADVERTISING_SIZE = 31

IRQ_CENTRAL_CONNECT = 1
IRQ_CENTRAL_DISCONNECT = 2
IRQ_GATTS_WRITE = 3
IRQ_MTU_EXCHANGED = 21

# The most recently created BLE object.
radio = None


def UUID(text):  # noqa: N802
    """Returns the little-endian bytes that the real class exposes as its buffer."""
    return bytes(reversed(bytes.fromhex(text.replace("-", ""))))


class BLE:
    def __init__(self):
        global radio
        radio = self
        self.is_active = False
        self.settings = {"mtu": DEFAULT_MTU}
        self.services = ()
        self.advertisement = None
        self.refused_connections = []
        self.is_congested = False
        self.on_notification = None
        self._handler = None
        self._mtu_by_connection = {}
        self._handle_by_flags = {}
        self._buffer_sizes = {}
        self._values = {}

    def active(self, is_active):
        self.is_active = is_active

    def config(self, **settings):
        self._require_active()
        self.settings.update(settings)

    def irq(self, handler):
        self._handler = handler

    def gap_advertise(self, interval_us, adv_data=b"", *, resp_data=b""):
        self._require_active()
        if max(len(adv_data), len(resp_data)) > MAX_ADVERTISING_SIZE:
            raise OSError(errno.EINVAL)
        self.advertisement = None if interval_us is None else (adv_data, resp_data)

    def gap_disconnect(self, connection):
        self.refused_connections.append(connection)

    def gatts_register_services(self, services):
        self._require_active()
        self.services = services
        ((_, characteristics),) = services
        handles = tuple(9 + 2 * index for index in range(len(characteristics)))
        self._handle_by_flags = {flags: h for (_, flags), h in zip(characteristics, handles)}
        return (handles,)

    def gatts_set_buffer(self, handle, size):
        self._buffer_sizes[handle] = size

    def gatts_read(self, handle):
        return self._values[handle]

    def gatts_notify(self, connection, handle, data):
        if connection not in self._mtu_by_connection:
            raise OSError(errno.ENOTCONN)
        if handle != self._handle_by_flags[FLAG_NOTIFY]:
            raise OSError(errno.EINVAL)
        if self.is_congested:
            raise OSError(errno.ENOMEM)
        self.on_notification(data[: self._mtu_by_connection[connection] - 3])

    def connect_central(self, connection, mtu=DEFAULT_MTU):
        negotiated_mtu = min(mtu, self.settings["mtu"])
        self._mtu_by_connection[connection] = negotiated_mtu
        self._raise_irq(IRQ_CENTRAL_CONNECT, (connection, 0, bytes(6)))
        if mtu != DEFAULT_MTU:
            self._raise_irq(IRQ_MTU_EXCHANGED, (connection, negotiated_mtu))

    def write_from_central(self, connection, data):
        handle = self._handle_by_flags[FLAG_WRITE]
        self._values[handle] = data[: self._buffer_sizes.get(handle, DEFAULT_BUFFER_SIZE)]
        self._raise_irq(IRQ_GATTS_WRITE, (connection, handle))

    def disconnect_central(self, connection):
        self._mtu_by_connection.pop(connection, None)
        self._raise_irq(IRQ_CENTRAL_DISCONNECT, (connection, 0, bytes(6)))

    def _raise_irq(self, event, data):
        """Like the real module, disables a handler that raises."""
        try:
            if self._handler is not None:
                self._handler(event, data)
        except Exception:
            self._handler = None

    def _require_active(self):
        if not self.is_active:
            raise OSError(errno.ENODEV)
