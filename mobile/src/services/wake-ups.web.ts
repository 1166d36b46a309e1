/** A browser runs nothing once its tab is closed. What waits goes when the page is next opened. */
export const wantWakeUps = async (): Promise<void> => undefined;
