import NetInfo from '@react-native-community/netinfo';

// Its reachability probe would call Google. Whether Firebase answers is the only test that matters here.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchOnline(listener: (online: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
