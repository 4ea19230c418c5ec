// The Generator-for-a-form route.
export { default } from '../screens/Generator/ForResult.js';
