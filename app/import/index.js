// The Import route.
export { default } from '../../screens/Import/index.js';
