import NetInfo from '@react-native-community/netinfo';

// Its default check calls a Google address. Only our own server's answer matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back now and at each change. Connected does not promise that the server answers. */
export function watchConnection(listener: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}
