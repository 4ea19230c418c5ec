// Takes over Android's Back button while `onBack` is a function.
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

export function useHardwareBack(onBack) {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
