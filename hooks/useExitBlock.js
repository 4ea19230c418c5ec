// Keeps the user on a screen during work that cannot be cancelled, where Back would look like a cancel.
import { usePreventRemove } from 'expo-router/react-navigation';

function ignoreExit() {}

export function useExitBlock(isWorking) {
  usePreventRemove(isWorking, ignoreExit);
}
