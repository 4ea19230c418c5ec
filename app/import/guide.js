// The export guide route.
export { default } from '../../screens/Import/Guide.js';
