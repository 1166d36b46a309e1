import NetInfo from '@react-native-community/netinfo';

// By default the library probes a third party's host. Our own requests decide whether the server is in reach.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** A cue to try again, and no promise that the server will answer. */
export function onConnectionChange(listener: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
