// Spanish wording of the errors of the vault, the lock and requests.
export default {
  unexpected: 'Algo salió mal. Vuelve a intentarlo.',
  saveFailed: 'No se pudo guardar. Libera espacio en el teléfono y vuelve a intentarlo.',
  storageUnavailable:
    'El almacenamiento del teléfono no respondió. Reinicia la app y vuelve a intentarlo.',
  newerFormat:
    'Esta bóveda se guardó con una versión más reciente de Scanlatch. Actualiza la app para modificarla.',
  vaultLocked: 'La bóveda se bloqueó mientras tanto. Vuelve a intentarlo.',
  historyDamaged: 'Este historial está dañado y no se puede leer. La cuenta está intacta.',
  accountNotFound: 'Esta cuenta ya no está en la bóveda.',
  cannotCombine: 'Ambas cuentas tienen contraseña o clave 2FA, así que no se pueden combinar.',
  tooManyAccounts:
    'La bóveda admite hasta {{limit, number}} cuentas. Elimina algunas para hacer espacio.',
  vaultTooLarge:
    'La bóveda admite hasta {{megabytes}} MB. Elimina cuentas o acorta las notas largas.',
  accountTooLarge: 'Una cuenta admite hasta {{megabytes}} MB. Acorta su lista de otros dominios.',
  fieldTooLong: 'El campo «{{field}}» supera los {{limit, number}} caracteres.',
  invalidAccount: 'El campo «{{field}}» tiene un valor que no se puede guardar.',
  invalidPin: 'El PIN debe tener de {{min}} a {{max}} dígitos.',
  pinMismatch: 'Los PIN no coinciden. Vuelve a elegir tu PIN.',
  wrongPin_one: 'PIN incorrecto. Queda {{count}} intento antes de una pausa.',
  wrongPin_other: 'PIN incorrecto. Quedan {{count}} intentos antes de una pausa.',
  lockedOut: 'Demasiados intentos fallidos. Vuelve a intentarlo en {{seconds}} segundos.',
  keystoreFailed: 'El almacenamiento seguro del teléfono no guardó el cambio. Vuelve a intentarlo.',
  biometricCancelled: 'No se confirmó tu huella.',
  biometricChanged:
    'Las huellas de este teléfono cambiaron, así que se desactivó el desbloqueo con huella. Usa tu PIN.',
  biometricUnavailable: 'Primero añade una huella o un rostro en los ajustes del teléfono.',
  ownerNotConfirmed:
    'No se confirmó el bloqueo de pantalla del teléfono, así que no se borró nada.',
  httpRefused:
    'Usa HTTP, así que cualquiera en la red podría leer tu contraseña. No se enviará nada a menos que actives «Permitir sitios HTTP» en Ajustes.',
  httpUnconfirmed: 'Cada envío por HTTP requiere tu confirmación.',
  stillSending: 'Este código aún se está enviando para otra cuenta. Espera un momento.',
  hostMismatch: 'Esta cuenta es de otro dominio, así que no se envió nada.',
  cancelled: 'Cancelado. No se cambió nada.',
  wrongPassphrase: 'Frase secreta incorrecta o archivo dañado',
  damagedFile: 'El archivo está incompleto o dañado. Vuelve a exportarlo o usa otra copia.',
  unknownBackupVersion:
    'La app no reconoce la versión de esta copia de seguridad. Actualiza Scanlatch.',
  tooManyIterations:
    'El cifrado de este archivo usa más de {{limit, number}} iteraciones, demasiadas para un teléfono. Expórtalo con un valor más bajo.',
  passphraseTooShort: 'Usa al menos {{limit}} caracteres.',
  passphraseMismatch: 'Las frases secretas no coinciden.',
  shareFailed:
    'No se pudo crear la copia de seguridad. Libera espacio en el teléfono y vuelve a intentarlo.',
  notTransferCode: 'Este código no es parte de la transferencia. Muestra el siguiente.',
  notOtpCode: 'No es un código de configuración 2FA. Prueba con otro.',
  severalCodes: 'Hay más de un código. Recorta la foto para dejar solo el que quieres.',
  clipboardEmpty: 'No hay nada que pegar. Copia primero el texto de un código.',
  noCodeInPhoto_one:
    'No se encontró ningún código QR en {{count}} foto. Prueba con una más nítida.',
  noCodeInPhoto_other:
    'No se encontró ningún código QR en {{count}} fotos. Prueba con otras más nítidas.',
};
