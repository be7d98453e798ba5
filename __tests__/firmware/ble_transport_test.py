import bluetooth

from assertions import assert_equal
from ble_transport import SERVICE_UUID, BleTransport

CENTRAL = 64
OTHER_CENTRAL = 65


class Fixture:
    """A started transport. It is connected to CENTRAL, unless `mtu` is None."""

    def __init__(self, mtu=23, on_command=None):
        self.commands = []
        self.notifications = []
        self.disconnect_count = 0
        self.transport = BleTransport(b"\xe6\x61\x0b\x3a")
        self.radio = bluetooth.radio
        self.radio.on_notification = self.notifications.append
        self.transport.start_server(on_command or self.commands.append, self._count_disconnect)
        if mtu is not None:
            self.radio.connect_central(CENTRAL, mtu)

    def _count_disconnect(self):
        self.disconnect_count += 1


def describe_service():
    """For hardware.test.ts, which compares the UUIDs with the app's."""
    ((service_uuid, characteristics),) = Fixture().radio.services
    name_by_flags = {bluetooth.FLAG_WRITE: "write", bluetooth.FLAG_NOTIFY: "notify"}
    uuids = {name_by_flags[flags]: uuid for uuid, flags in characteristics}
    uuids["service"] = service_uuid
    return {name: bytes(reversed(uuid)).hex() for name, uuid in uuids.items()}


def test_advertises_the_service_and_puts_the_name_in_the_scan_response():
    assert_equal(
        Fixture(mtu=None).radio.advertisement,
        (b"\x02\x01\x06\x11\x07" + SERVICE_UUID, b"\x0d\x09Trundle 0B3A"),
    )


def test_does_not_advertise_while_connected():
    assert_equal(Fixture().radio.advertisement, None)


def test_reports_a_disconnect_and_advertises_again():
    fixture = Fixture()

    fixture.radio.disconnect_central(CENTRAL)

    assert_equal((fixture.disconnect_count, fixture.radio.advertisement is None), (1, False))


def test_receives_a_write_of_244_bytes_whole():
    fixture = Fixture(mtu=247)

    fixture.radio.write_from_central(CENTRAL, bytes(range(244)))

    assert_equal(fixture.commands, [bytes(range(244))])


def test_splits_notifications_at_the_negotiated_mtu():
    for mtu, expected_sizes in ((23, [20] * 15), (185, [182, 118]), (517, [244, 56])):
        fixture = Fixture(mtu)

        fixture.transport.send_data(bytes(300))

        assert_equal([len(payload) for payload in fixture.notifications], expected_sizes)


def test_forgets_the_mtu_and_the_backlog_of_the_previous_connection():
    fixture = Fixture(mtu=247)
    fixture.radio.is_congested = True
    fixture.transport.send_data(b"STEP 1\n")
    fixture.radio.disconnect_central(CENTRAL)
    fixture.radio.is_congested = False
    fixture.radio.connect_central(CENTRAL)

    fixture.transport.send_data(bytes(30))

    assert_equal(fixture.notifications, [bytes(20), bytes(10)])


def test_sends_refused_notifications_later_and_in_order():
    fixture = Fixture()
    fixture.radio.is_congested = True
    fixture.transport.send_data(b"STEP 1\n")
    fixture.transport.send_data(b"DONE\n")
    fixture.radio.is_congested = False

    fixture.transport.flush_backlog()

    assert_equal(fixture.notifications, [b"STEP 1\nDONE\n"])


def test_refuses_a_second_central_and_ignores_its_events():
    fixture = Fixture()

    fixture.radio.connect_central(OTHER_CENTRAL)
    fixture.radio.write_from_central(OTHER_CENTRAL, b"STOP")
    fixture.radio.disconnect_central(OTHER_CENTRAL)

    assert_equal(fixture.radio.refused_connections, [OTHER_CENTRAL])
    assert_equal((fixture.commands, fixture.disconnect_count), ([], 0))


def test_keeps_handling_events_after_a_handler_raises():
    def raise_memory_error(_data):
        raise MemoryError

    fixture = Fixture(on_command=raise_memory_error)

    fixture.radio.write_from_central(CENTRAL, b"STOP")
    fixture.radio.disconnect_central(CENTRAL)

    assert_equal(fixture.disconnect_count, 1)
