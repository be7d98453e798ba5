export const robot = {
  title: 'Connect a robot',
  unnamed: 'Trundle robot',
  chip: {
    none: 'No robot yet',
    bluetoothOff: 'Bluetooth is off',
    connected: '{{name}} · Connected',
    connecting: '{{name}} · Connecting…',
    disconnected: '{{name}} · Not connected',
    hint: 'Opens the robot list',
  },
  searching: 'Looking for robots…',
  searchingHint: 'Switch your robot on and keep it close.',
  found_one: '{{count}} robot found',
  found_other: '{{count}} robots found',
  pickHint: 'Tap yours in the list.',
  searchingForMore: 'Looking for more…',
  searchAgain: 'Search again',
  lastUsed: 'Last used',
  signal: { strong: 'Strong signal', good: 'Good signal', weak: 'Weak signal' },
  connecting: { title: 'Connecting to {{name}}…', message: 'Keep your robot close.' },
  connected: {
    title: 'Connected to {{name}}',
    message: 'Not sure it is yours? Make it flash and beep to find out.',
    runMessage: 'Did your robot flash and beep? Put it on the floor and tap Run.',
  },
  failed: {
    title: 'Could not connect',
    message: 'Check that {{name}} is switched on, and that nobody else is using it.',
  },
  identify: 'Flash and beep',
  chooseAnother: 'Pick another robot',
  /** Keyed by `ScanProblem`. */
  problem: {
    off: {
      title: 'Bluetooth is off',
      message: 'Turn Bluetooth on so Trundle can find your robot.',
    },
    unauthorized: {
      title: 'Trundle needs Bluetooth',
      message: 'Ask a grown-up to let Trundle find nearby devices in Settings.',
    },
    'location-off': {
      title: 'Turn on Location',
      message:
        'This phone only finds robots while its Location switch is on. Trundle never looks at where you are.',
    },
    unsupported: {
      title: 'No Bluetooth here',
      message: 'This device cannot talk to a robot. You can still test drive your programs.',
    },
    failed: { title: 'The search did not work', message: 'Wait a moment, then try again.' },
    'none-found': {
      title: 'No robots found',
      message: 'Switch your robot on and bring it close. Check that nobody else is using it.',
    },
  },
} as const;
