/** `inactive` is iOS only: the app is visible under a system sheet or the app switcher. */
export type AppActivity = 'active' | 'inactive' | 'background';

export interface SystemService {
  /** Opens this app's page in the phone's Settings. */
  openSettings: () => Promise<void>;
  setKeepAwake: (isKeptAwake: boolean) => Promise<void>;
  /** Returns the function that unsubscribes `listener`. */
  subscribeToAppActivity: (listener: (activity: AppActivity) => void) => () => void;
}
