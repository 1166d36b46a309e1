// A browser runs nothing once its tab is closed.
export const startPeriodicCheck = async (): Promise<void> => undefined;
export const stopPeriodicCheck = async (): Promise<void> => undefined;
