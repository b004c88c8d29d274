/** Hides the app's content in the app switcher. */
export interface PrivacyCover {
  setEnabled(isEnabled: boolean): void;
}
