"""The GATT server: one connection, one characteristic for commands and one for reports."""

import bluetooth
import sys

TYPE_CHECKING = False
if TYPE_CHECKING:
    from collections.abc import Callable

SERVICE_UUID = bluetooth.UUID("e2ef0001-d28f-41e4-8ff3-4e2ac04acac3")
COMMAND_UUID = bluetooth.UUID("e2ef0002-d28f-41e4-8ff3-4e2ac04acac3")
REPORT_UUID = bluetooth.UUID("e2ef0003-d28f-41e4-8ff3-4e2ac04acac3")

DEFAULT_MTU = 23
PREFERRED_MTU = 247
ATT_HEADER_SIZE = 3
ADVERTISING_INTERVAL_US = 100_000

IRQ_CENTRAL_CONNECT = 1
IRQ_CENTRAL_DISCONNECT = 2
IRQ_GATTS_WRITE = 3
IRQ_MTU_EXCHANGED = 21

AD_TYPE_FLAGS = 0x01
AD_TYPE_SERVICE_UUIDS = 0x07
AD_TYPE_NAME = 0x09
GENERAL_DISCOVERABLE_LE_ONLY = b"\x06"


def encode_advertising_field(field_type: int, value: bytes) -> bytes:
    return bytes((len(value) + 1, field_type)) + value


class BleTransport:
    def __init__(self, board_id: bytes) -> None:
        self._name = "Trundle " + board_id[-2:].hex().upper()
        self._connection: int | None = None
        self._mtu = DEFAULT_MTU
        self._backlog = b""
        self._ble = bluetooth.BLE()
        self._ble.active(True)
        self._ble.config(gap_name=self._name, mtu=PREFERRED_MTU)
        characteristics = (
            (COMMAND_UUID, bluetooth.FLAG_WRITE),
            (REPORT_UUID, bluetooth.FLAG_NOTIFY),
        )
        (handles,) = self._ble.gatts_register_services(((SERVICE_UUID, characteristics),))
        self._command_handle, self._report_handle = handles
        # The default buffer holds 20 bytes and silently truncates a longer write.
        self._ble.gatts_set_buffer(self._command_handle, PREFERRED_MTU - ATT_HEADER_SIZE)

    def start_server(
        self, on_command: Callable[[bytes], None], on_disconnect: Callable[[], None]
    ) -> None:
        self._on_command = on_command
        self._on_disconnect = on_disconnect
        self._ble.irq(self._handle_irq)
        self._start_advertising()

    def send_data(self, data: bytes) -> None:
        self._backlog += data
        self.flush_backlog()

    def flush_backlog(self) -> None:
        """Notifies as much of the backlog as the BLE stack accepts. The rest is kept in order."""
        payload_size = self._mtu - ATT_HEADER_SIZE
        while self._backlog and self._connection is not None:
            payload = self._backlog[:payload_size]
            try:
                self._ble.gatts_notify(self._connection, self._report_handle, payload)
            except OSError:
                return
            self._backlog = self._backlog[payload_size:]

    def has_backlog(self) -> bool:
        return len(self._backlog) > 0

    def _start_advertising(self) -> None:
        # A 128-bit UUID and the name do not fit one packet, so the name is in the scan response.
        self._ble.gap_advertise(
            ADVERTISING_INTERVAL_US,
            adv_data=encode_advertising_field(AD_TYPE_FLAGS, GENERAL_DISCOVERABLE_LE_ONLY)
            + encode_advertising_field(AD_TYPE_SERVICE_UUIDS, bytes(SERVICE_UUID)),
            resp_data=encode_advertising_field(AD_TYPE_NAME, self._name.encode()),
        )

    def _handle_irq(self, event: int, data: tuple[int, ...]) -> None:
        try:
            self._dispatch_event(event, data)
        except Exception as error:
            # An uncaught exception would disable this handler, and with it STOP, until a reset.
            sys.print_exception(error)  # type: ignore[attr-defined]

    def _dispatch_event(self, event: int, data: tuple[int, ...]) -> None:
        connection = data[0]
        if event == IRQ_CENTRAL_CONNECT:
            self._handle_connect(connection)
        elif connection != self._connection:
            return
        elif event == IRQ_CENTRAL_DISCONNECT:
            self._handle_disconnect()
        elif event == IRQ_MTU_EXCHANGED:
            self._mtu = min(data[1], PREFERRED_MTU)
        elif event == IRQ_GATTS_WRITE and data[1] == self._command_handle:
            self._on_command(self._ble.gatts_read(self._command_handle))

    def _handle_connect(self, connection: int) -> None:
        if self._connection is not None:
            self._ble.gap_disconnect(connection)
            return
        self._connection = connection
        self._ble.gap_advertise(None)

    def _handle_disconnect(self) -> None:
        self._connection = None
        self._mtu = DEFAULT_MTU
        self._backlog = b""
        try:
            self._on_disconnect()
        finally:
            self._start_advertising()
