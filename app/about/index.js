// The About route.
export { default } from '../../screens/About.js';
