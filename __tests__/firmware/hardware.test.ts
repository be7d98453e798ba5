import { COMMAND_UUID, REPORT_UUID, SERVICE_UUID } from '@/lib/robot/protocol';
import { callPython, terminateInterpreter } from '@/test/firmware/micropython';

// These files need hardware, so their tests are Python functions that use test/firmware/stubs/.
describe.each(['board_test', 'ble_transport_test', 'main_test', 'outputs_test'])(
  '%s.py',
  (moduleName) => {
    // Each file replaces module globals, so it gets its own interpreter.
    beforeAll(terminateInterpreter);

    it.each<string>(callPython('bridge', 'list_tests', moduleName))('%s', (testName) => {
      expect(() => callPython(moduleName, testName)).not.toThrow();
    });
  },
);

it("registers the app's service, with a writable and a notifying characteristic", () => {
  const removeDashes = (uuid) => uuid.replaceAll('-', '');

  expect(callPython('ble_transport_test', 'describe_service')).toEqual({
    service: removeDashes(SERVICE_UUID),
    write: removeDashes(COMMAND_UUID),
    notify: removeDashes(REPORT_UUID),
  });
});
