export interface DeviceLocale {
  /** Returns the device's BCP 47 language tags, most preferred first. */
  getLanguageTags(): string[];
}
