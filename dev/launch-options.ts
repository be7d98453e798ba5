import type { StandIns } from './create-stand-ins';

export interface LaunchOptions {
  isPanelHidden?: boolean;
  /** Initial values for each stand-in's `controls`. */
  controls?: {
    [Name in keyof StandIns]?: Partial<ReturnType<StandIns[Name]['controls']['getState']>>;
  };
}

// Browser tests set `launchOptions` before the bundle loads, and drive `standIns` afterwards.
declare global {
  var launchOptions: LaunchOptions | undefined;
  var standIns: StandIns;
}

export function applyControls(standIns: StandIns, controls: LaunchOptions['controls'] = {}): void {
  for (const [name, values] of Object.entries(controls)) {
    const store: { setState: (values: object) => void } = standIns[name as keyof StandIns].controls;
    store.setState(values);
  }
}
