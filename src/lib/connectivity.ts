import NetInfo, { useNetInfo } from '@react-native-community/netinfo'

// Left alone, NetInfo polls a Google host. Without that probe only `isConnected` can be trusted,
// and it is null while unknown.
NetInfo.configure({ reachabilityShouldRun: () => false })

export function useIsOffline(): boolean {
  return useNetInfo().isConnected === false
}

export async function isOffline(): Promise<boolean> {
  return (await NetInfo.refresh()).isConnected === false
}
