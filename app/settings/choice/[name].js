// The setting-with-choices route.
export { default } from '../../../screens/Settings/Choice.js';
