// The Activity route.
export { default } from '../../screens/Activity.js';
