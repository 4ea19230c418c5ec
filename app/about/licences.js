// The licences route.
export { default } from '../../screens/Licences.js';
