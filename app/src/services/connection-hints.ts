import NetInfo from "@react-native-community/netinfo";
import { operationRoutes } from "@waidkreis/contracts/routes/operations";
import { requestTarget } from "../api/client";

export function onConnectionHint(listener: (connected: boolean) => void): () => void {
  // Left alone, NetInfo would probe a Google host.
  NetInfo.configure({
    reachabilityUrl: requestTarget(operationRoutes.alive).uri,
    reachabilityTest: async (response) => response.ok,
  });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
