// The account chooser route.
export { default } from '../../screens/AccountChooser.js';
