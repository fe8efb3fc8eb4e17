export interface DeviceLocale {
  /** BCP 47 tag, for example "en-US". */
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
  decimalSeparator: '.' | ',';
}

export interface Device {
  getLocale(): DeviceLocale;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  playHaptic(kind: 'light' | 'success' | 'warning'): void;
  /** Applies `appearance` to system surfaces such as the keyboard and the share sheet. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
}
