/** A closed page cannot upload. What waits goes when it is next opened. */
export const wantLaterUpload = async (_wanted: boolean): Promise<void> => undefined;
