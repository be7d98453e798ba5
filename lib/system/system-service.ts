/** `inactive` is iOS only: the app is visible under a system sheet or the app switcher. */
export type AppActivity = 'active' | 'inactive' | 'background';

export type SettingsPage = 'app' | 'bluetooth' | 'location';

export interface SystemService {
  /** Opens `page` of the phone's Settings. The default, and the only page on iOS, is `app`. */
  openSettings: (page?: SettingsPage) => Promise<void>;
  setKeepAwake: (isKeptAwake: boolean) => Promise<void>;
  /** Returns the function that unsubscribes `listener`. */
  subscribeToAppActivity: (listener: (activity: AppActivity) => void) => () => void;
}
