// The Account detail route.
export { default } from '../../screens/AccountDetail/index.js';
