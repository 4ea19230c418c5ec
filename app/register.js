// The Register route.
export { default } from '../screens/Register/index.js';
