// The Integration info route.
export { default } from '../screens/IntegrationInfo.js';
