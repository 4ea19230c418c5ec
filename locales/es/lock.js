// Spanish text of Setup, Lock and the recovery screens.
export default {
  setup: {
    tagline: 'Escanea un código y ya estás dentro.',
    start: 'Empezar',
    scan: {
      title: 'Escanea e inicia sesión',
      message: 'Apunta al código QR de la página de acceso, comprueba el sitio y toca Enviar.',
    },
    vault: {
      title: 'Todo se queda en este teléfono',
      message: 'Tus contraseñas y códigos de un solo uso están cifrados y funcionan sin conexión.',
    },
    backup: {
      title: 'Si pierdes el teléfono, solo queda tu copia',
      message:
        'La bóveda solo se abre en este teléfono. Exporta una copia de seguridad y guárdala en otro lugar.',
    },
    biometrics: {
      title: '¿Desbloquear con tu huella?',
      message:
        'Usa la huella o el rostro que ya desbloquea este teléfono. Tu PIN también funciona siempre, así que no lo olvides.',
      failed: 'El desbloqueo con huella está desactivado. Puedes activarlo en Ajustes.',
    },
  },
  pin: {
    choose: {
      title: 'Elige un PIN',
      message: 'Usa de {{min}} a {{max}} dígitos. Nadie podrá restablecerlo por ti.',
    },
    repeat: { title: 'Repite tu PIN', message: 'Escribe los mismos dígitos otra vez.' },
    digitCount_one: '{{count}} dígito escrito',
    digitCount_other: '{{count}} dígitos escritos',
    confirmIdentity: 'Confirma que eres tú',
    erase: 'Borrar el último dígito',
    useBiometrics: 'Usar huella',
    lockedOut: 'Demasiados intentos fallidos. Vuelve a intentarlo en {{time}}.',
  },
  lock: {
    title: 'Escribe tu PIN',
    message: 'Scanlatch está bloqueado.',
    unlock: 'Desbloquear',
    biometricPrompt: 'Desbloquear Scanlatch',
    enablePrompt: 'Activar el desbloqueo con huella',
  },
  pinPractice: {
    reminder: '¿Aún recuerdas tu PIN?',
    title: 'Practica tu PIN',
    message: 'Lo necesitarás si tu huella deja de funcionar.',
    start: 'Practicar',
    done: 'Ese es.',
    forgotten: {
      action: 'Lo olvidé',
      title: 'Exporta una copia ahora',
      message:
        'Aún puedes crear una copia de seguridad con tu huella. Cuando esté a salvo, bloquea la app, elige «¿Olvidaste el PIN?» para empezar con un PIN nuevo e impórtala.',
    },
  },
  forgotPin: {
    title: '¿Olvidaste el PIN?',
    message:
      'Tu PIN nunca sale de este teléfono, así que nadie puede restablecerlo. Puedes borrar la bóveda, elegir un PIN nuevo e importar tu copia de seguridad.',
    biometricHint:
      'Tu huella aún funciona. Antes de borrar nada, desbloquea con ella y exporta una copia de seguridad desde Ajustes.',
    erase: 'Borrar y empezar de nuevo',
  },
  erase: {
    title: '¿Borrar la bóveda de este teléfono?',
    message:
      'Todas las contraseñas y claves 2FA se eliminarán para siempre, y solo una copia de seguridad podrá recuperarlas. Después elegirás un PIN nuevo y podrás importarla.',
    confirm: 'Borrar todo',
    devicePrompt: 'Borrar la bóveda de Scanlatch',
  },
  recovery: {
    keyMissing: {
      title: 'Falta la clave de esta bóveda',
      message:
        'Tus cuentas cifradas están aquí, pero su clave no. Ocurre cuando los datos de la app pasan a otro teléfono. No se borró nada. Puedes recuperar tus cuentas con una copia de seguridad de Scanlatch.',
    },
    unavailable: {
      title: 'Ahora no se puede leer tu bóveda',
      message:
        'El almacenamiento del teléfono no respondió. No se borró nada. Reinicia el teléfono y vuelve a intentarlo.',
    },
    unchanged: 'Aún no se puede abrir la bóveda.',
    useBiometrics: 'Recuperar con huella',
    restore: 'Empezar desde una copia',
  },
  damage: {
    title: 'No se puede leer parte de tu bóveda',
    restore: 'Importar una copia',
    pagesLost_one:
      'Hay {{count}} cuenta dañada, que se dejó como estaba. Las demás funcionan con normalidad. Importa una copia de seguridad para recuperarla.',
    pagesLost_other:
      'Hay {{count}} cuentas dañadas, que se dejaron como estaban. Las demás funcionan con normalidad. Importa una copia de seguridad para recuperarlas.',
    uncountedPagesLost:
      'Puede haber cuentas dañadas, que se dejaron como estaban. Las demás funcionan con normalidad. Importa una copia de seguridad para recuperarlas.',
    rootLost:
      'El índice de la bóveda estaba dañado, así que estas cuentas se recuperaron sin su historial. Compáralas con tu copia de seguridad.',
    storageUnavailable:
      'El almacenamiento del teléfono no respondió: pueden faltar cuentas y no se pueden guardar cambios. Reinicia la app.',
    newerFormat:
      'Esta bóveda se guardó con una versión más reciente de Scanlatch. Actualiza la app para abrirla.',
  },
};
