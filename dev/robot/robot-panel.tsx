import type { ReactElement } from 'react';
import { PanelButton, PanelChoice, PanelRow, PanelSection } from '../panel/panel-controls';
import type { FakeRobotControls } from './fake-robot-controls';
import type { FakeRobotLink } from './fake-robot-link';

interface Choice {
  label: string;
  field: keyof FakeRobotControls;
  values: readonly FakeRobotControls[keyof FakeRobotControls][];
}

const CHOICES: readonly Choice[] = [
  {
    label: 'Bluetooth',
    field: 'adapterState',
    values: ['on', 'off', 'pending', 'unauthorized', 'unsupported'],
  },
  { label: 'Permission', field: 'permission', values: ['granted', 'undetermined', 'denied'] },
  { label: 'Location on', field: 'isLocationOn', values: [true, false] },
  { label: 'Scan fails', field: 'isScanFailing', values: [false, true] },
  { label: 'Cars', field: 'carCount', values: [0, 1, 3, 7] },
  { label: 'Powered on', field: 'isPoweredOn', values: [true, false] },
  { label: 'Silent', field: 'isSilent', values: [false, true] },
  { label: 'Refuse next writes', field: 'refusedWriteCount', values: [0, 1, 2] },
  { label: 'Lose next acknowledgements', field: 'unacknowledgedWriteCount', values: [0, 1, 2] },
  { label: 'MTU of next connection', field: 'mtu', values: [23, 185, 247] },
  { label: 'Latency (ms)', field: 'latencyMs', values: [15, 100, 300] },
  { label: 'Step interval (ms)', field: 'stepIntervalMs', values: [50, 400, 2000] },
];

const REPORTS = [
  { label: 'Print a line', line: 'PRINT Hello from the car' },
  { label: 'Fail on line 4', line: "ERR 4 NameError: name 'x' isn't defined" },
  { label: 'Press its button', line: 'STOP' },
];

export function RobotPanel({ robotLink }: { robotLink: FakeRobotLink }): ReactElement {
  return (
    <PanelSection title="Robot">
      {CHOICES.map((choice) => (
        <PanelChoice key={choice.field} controls={robotLink.controls} {...choice} />
      ))}
      <PanelRow label="Connected car">
        {REPORTS.map(({ label, line }) => (
          <PanelButton key={label} label={label} onPress={() => robotLink.sendReport(line)} />
        ))}
        <PanelButton label="Drop the link" onPress={robotLink.dropLink} />
      </PanelRow>
    </PanelSection>
  );
}
