// The Sign-in confirm route.
export { default } from '../screens/SignInConfirm/index.js';
