// The Vault check route.
export { default } from '../screens/VaultCheck.js';
