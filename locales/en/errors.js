// English wording of the errors of the vault, the lock and requests.
export default {
  unexpected: 'Something went wrong. Try again.',
  saveFailed: 'That couldn’t be saved. Free up some space on the phone and try again.',
  storageUnavailable: 'The phone’s storage didn’t answer. Restart the app and try again.',
  newerFormat: 'A newer version of Scanlatch saved this vault. Update the app to change it.',
  vaultLocked: 'The vault was locked in the meantime. Try again.',
  historyDamaged: 'This history is damaged and can’t be read. The account itself is fine.',
  accountNotFound: 'This account is no longer in the vault.',
  cannotCombine: 'Both accounts have a password or a two-factor key, so they can’t be combined.',
  tooManyAccounts: 'A vault holds up to {{limit, number}} accounts. Delete some to make room.',
  vaultTooLarge: 'A vault holds up to {{megabytes}} MB. Delete accounts or shorten long notes.',
  accountTooLarge: 'One account holds up to {{megabytes}} MB. Shorten its list of other hosts.',
  fieldTooLong: '“{{field}}” is longer than {{limit, number}} characters.',
  invalidAccount: '“{{field}}” has a value that can’t be saved.',

  invalidPin: 'A PIN has {{min}} to {{max}} digits.',
  pinMismatch: 'The two PINs were different. Choose your PIN again.',
  wrongPin_one: 'Wrong PIN. {{count}} more try before a pause.',
  wrongPin_other: 'Wrong PIN. {{count}} more tries before a pause.',
  lockedOut: 'Too many wrong PINs. Try again in {{seconds}} seconds.',
  keystoreFailed: 'The phone’s secure storage didn’t take the change. Try again.',
  biometricCancelled: 'Your fingerprint wasn’t confirmed.',
  biometricChanged:
    'This phone’s fingerprints have changed, so fingerprint unlock is off. Use your PIN.',
  biometricUnavailable: 'Add a fingerprint or face in your phone’s settings first.',
  ownerNotConfirmed: 'The phone’s own lock wasn’t confirmed, so nothing was erased.',

  httpRefused:
    'It uses HTTP, so anyone on the network could read your password. Nothing is sent unless you turn on “Allow HTTP sites” in Settings.',
  httpUnconfirmed: 'Sending over HTTP needs your confirmation each time.',
  stillSending: 'This code is still being sent for another account. Wait a moment.',
  hostMismatch: 'This account belongs to another host, so nothing was sent.',

  cancelled: 'Cancelled. Nothing was changed.',
  wrongPassphrase: 'Wrong passphrase or damaged file',
  damagedFile: 'This file is cut off or damaged. Export it again, or use another copy.',
  unknownBackupVersion: 'This backup has a version that this app doesn’t know. Update Scanlatch.',
  tooManyIterations:
    'This file’s encryption uses more than {{limit, number}} iterations, which is too slow for a phone. Export it with a lower setting.',
  passphraseTooShort: 'Use at least {{limit}} characters.',
  passphraseMismatch: 'The two passphrases are different.',
  shareFailed: 'The backup couldn’t be written. Free up some space on the phone and try again.',

  notTransferCode: 'This code isn’t part of the transfer. Show the next transfer code.',
  notOtpCode: 'This isn’t a two-factor setup code. Try another one.',
  severalCodes: 'There is more than one code here. Crop the photo to the one you want.',
  clipboardEmpty: 'There’s nothing to paste. Copy a code’s text first.',
  noCodeInPhoto_one: 'No QR code was found in {{count}} photo. Try a sharper one.',
  noCodeInPhoto_other: 'No QR code was found in {{count}} photos. Try sharper ones.',
};
