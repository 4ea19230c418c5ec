// The Settings route.
export { default } from '../../screens/Settings/index.js';
