// The OTP key scanner route.
export { default } from '../screens/Scanner/ForOtpKey.js';
