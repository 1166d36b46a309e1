export const SERVER_IS_CHOSEN: boolean = false;

/** The server that served the page. In development Expo serves it, and the API has a port of its own. */
export const readServerAddress = async (): Promise<string> =>
  __DEV__ ? `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 4000}` : location.origin;

export const writeServerAddress = async (_address: string): Promise<void> => undefined;
