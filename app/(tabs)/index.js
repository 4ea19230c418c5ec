// The Accounts route.
export { default } from '../../screens/Accounts/index.js';
