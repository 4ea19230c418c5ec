// The Scanner route.
export { default } from '../screens/Scanner/index.js';
