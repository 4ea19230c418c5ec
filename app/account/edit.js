// The Account edit route.
export { default } from '../../screens/AccountEdit/index.js';
