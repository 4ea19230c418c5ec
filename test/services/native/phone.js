// The state of the simulated phone, which the mocked native modules read and change.
function createPhoneState() {
  return {
    appStateListeners: new Set(),
    asyncStorageEntries: new Map(),
    clipboardText: '',
    networkState: { isConnected: true, isInternetReachable: true },

    hasPasscode: true,
    biometricStrength: 'strong', // 'strong', 'weak' (Android only) or 'none'
    enrolmentId: 1,
    isBiometricLockedOut: false,
    isPromptAccepted: true,
    promptTexts: [],
    keychainItems: new Map(),

    window: { isSecure: false },
    appSwitcherBlurIntensity: 0,
    keepAwakeTags: new Set(),

    uptimeMs: 0,
    nativeTimers: [],
    hasBackgroundExecution: false,

    documentToPick: null, // { name, text }, or null to cancel
    photosToPick: null, // [{ codes: string[] }], where null codes is an unreadable photo
    sharedFiles: [],

    siteRequests: [],
  };
}

export const phone = createPhoneState();

export function resetPhone() {
  Object.assign(phone, createPhoneState());
}
