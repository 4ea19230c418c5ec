// The OTP key route.
export { default } from '../../screens/OtpKey.js';
