// The Backup route.
export { default } from '../screens/Backup.js';
