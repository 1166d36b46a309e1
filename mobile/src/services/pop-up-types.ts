/** `unsupported`: a browser without notifications, or a page that is not served over HTTPS. */
export type PopUpPermission = 'granted' | 'unasked' | 'denied' | 'unsupported';

export interface PopUp {
  /** A pop-up replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** What a tap opens. */
  deliveryId: string | null;
}

/** The system's notifications. */
export interface PopUpDevice {
  readPermission(): Promise<PopUpPermission>;
  askPermission(): Promise<PopUpPermission>;
  /** Null in a browser, where no page may open the settings. */
  openSettings: (() => Promise<void>) | null;
  /** Browsers ask only after a tap. */
  asksWithoutTap: boolean;
  show(popUp: PopUp): Promise<void>;
  clear(): Promise<void>;
  onOpened(listener: (deliveryId: string) => void): () => void;
  /** Null where the device gives none. It may never settle, so nothing else waits for it. */
  readPushToken(): Promise<string | null>;
}
