// The app's page in the system settings.
import { Linking } from 'react-native';

export const systemSettings = {
  open: () => Linking.openSettings(),
};
