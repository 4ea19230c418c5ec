// The Export route.
export { default } from '../screens/Export/index.js';
