// The PIN practice route.
export { default } from '../screens/PinPractice.js';
