// English text of Setup, Lock and the recovery screens.
export default {
  setup: {
    tagline: 'Scan a code and you’re signed in.',
    start: 'Get started',
    scan: {
      title: 'Sign in with a scan',
      message: 'Point at the QR code on a site’s sign-in form, check the site, and tap Send.',
    },
    vault: {
      title: 'Everything stays on this phone',
      message: 'Your passwords and one-time codes are encrypted, and work offline.',
    },
    backup: {
      title: 'Only a backup survives a lost phone',
      message: 'The vault opens only on this phone. Export a backup and keep it somewhere else.',
    },
    biometrics: {
      title: 'Unlock with your fingerprint?',
      message:
        'Use the fingerprint or face that already unlocks this phone. Your PIN always works too, so keep it in mind.',
      failed: 'Fingerprint unlock is off. You can turn it on in Settings.',
    },
  },
  pin: {
    choose: {
      title: 'Choose a PIN',
      message: 'Use {{min}} to {{max}} digits. Nobody can reset it for you.',
    },
    repeat: { title: 'Repeat your PIN', message: 'Enter the same digits once more.' },
    digitCount_one: '{{count}} digit entered',
    digitCount_other: '{{count}} digits entered',
    confirmIdentity: 'Confirm it’s you',
    erase: 'Erase last digit',
    useBiometrics: 'Use fingerprint',
    lockedOut: 'Too many wrong PINs. Try again in {{time}}.',
  },
  lock: {
    title: 'Enter your PIN',
    message: 'Scanlatch is locked.',
    unlock: 'Unlock',
    biometricPrompt: 'Unlock Scanlatch',
    enablePrompt: 'Turn on fingerprint unlock',
  },
  pinPractice: {
    reminder: 'Still know your PIN?',
    title: 'Practise your PIN',
    message: 'You’ll need it if your fingerprint ever stops working.',
    start: 'Practise',
    done: 'That’s the one.',
    forgotten: {
      action: 'I’ve forgotten it',
      title: 'Export a backup now',
      message:
        'Your fingerprint can still make a backup. Once it’s safe, lock the app, choose “Forgot PIN?” to start over with a new PIN, and import it.',
    },
  },
  forgotPin: {
    title: 'Forgot PIN?',
    message:
      'Your PIN never leaves this phone, so nobody can reset it. You can erase the vault, choose a new PIN and import your backup.',
    biometricHint:
      'Your fingerprint still works. Unlock with it and export a backup from Settings before you erase anything.',
    erase: 'Erase and start over',
  },
  erase: {
    title: 'Erase the vault on this phone?',
    message:
      'Every password and two-factor key here is deleted for good, and only a backup can bring them back. Next you choose a new PIN and can import one.',
    confirm: 'Erase everything',
    devicePrompt: 'Erase the Scanlatch vault',
  },
  recovery: {
    keyMissing: {
      title: 'This vault’s key is missing',
      message:
        'Your encrypted accounts are here, but their key isn’t. That happens when app data moves to another phone. Nothing has been erased. A Scanlatch backup can bring your accounts back.',
    },
    unavailable: {
      title: 'Your vault can’t be read right now',
      message:
        'The phone’s storage didn’t answer. Nothing has been erased. Restart the phone, then try again.',
    },
    unchanged: 'The vault still can’t be opened.',
    useBiometrics: 'Recover with fingerprint',
    restore: 'Start over from a backup',
  },
  damage: {
    title: 'Part of your vault can’t be read',
    restore: 'Import a backup',
    pagesLost_one:
      '{{count}} account is damaged and has been left untouched. The rest work as usual. Import a backup to get it back.',
    pagesLost_other:
      '{{count}} accounts are damaged and have been left untouched. The rest work as usual. Import a backup to get them back.',
    uncountedPagesLost:
      'Some accounts may be damaged and have been left untouched. The rest work as usual. Import a backup to get them back.',
    rootLost:
      'The vault’s index was damaged, so these accounts were recovered without their history. Check them against your backup.',
    storageUnavailable:
      'The phone’s storage didn’t answer, so accounts may be missing and changes can’t be saved. Restart the app.',
    newerFormat: 'A newer version of Scanlatch saved this vault. Update the app to open it.',
  },
};
