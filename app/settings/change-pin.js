// The Change PIN route.
export { default } from '../../screens/Settings/ChangePin.js';
