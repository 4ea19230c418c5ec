// The fingerprint setting route.
export { default } from '../../screens/Settings/ToggleBiometrics.js';
