// The Generator route.
export { default } from '../../screens/Generator/index.js';
