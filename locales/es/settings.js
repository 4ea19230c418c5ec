// Spanish text of Settings and the screens that it leads to.
export default {
  settings: {
    title: 'Ajustes',
    sections: {
      vault: 'Bóveda',
      security: 'Seguridad',
      display: 'Pantalla',
      information: 'Información',
    },
    biometrics: {
      title: 'Desbloqueo con huella',
      turnOn: 'Escribe tu PIN para activar el desbloqueo con huella.',
      turnOff: 'Escribe tu PIN para desactivar el desbloqueo con huella.',
    },
    allowHttp: {
      title: 'Permitir sitios HTTP',
      note: 'Sin cifrar. Verás un aviso antes de cada envío.',
    },
    autoLockMinutes: {
      title: 'Bloqueo automático',
      note: 'Cuánto tarda Scanlatch en bloquearse cuando sales de la app.',
      immediately: 'De inmediato',
      after_one: 'Tras {{count}} minuto',
      after_other: 'Tras {{count}} minutos',
    },
    clipboardClearSec: {
      title: 'Borrar portapapeles',
      note: 'Cuánto dura una credencial copiada en el portapapeles. En un iPhone se borra como máximo 25 segundos después de salir de Scanlatch.',
      after_one: 'Tras {{count}} segundo',
      after_other: 'Tras {{count}} segundos',
    },
    appearance: {
      title: 'Apariencia',
      note: '«Sistema» sigue el modo claro u oscuro del teléfono.',
      system: 'Sistema',
      light: 'Clara',
      dark: 'Oscura',
    },
    language: {
      title: 'Idioma',
      note: 'Las solicitudes de permiso del teléfono usan el idioma del sistema.',
      system: 'El del teléfono',
    },
    sortOrder: {
      title: 'Ordenar cuentas',
      note: 'Las favoritas siempre van primero.',
      name: 'Por nombre',
      lastUsed: 'Por último uso',
    },
  },
  changePin: {
    title: 'Cambiar PIN',
    current: { title: 'Escribe tu PIN actual', message: 'Después podrás elegir uno nuevo.' },
    done: 'Se cambió tu PIN.',
  },
  vaultCheck: {
    title: 'Revisión de la bóveda',
    offline: 'Revisada en este teléfono. No se envió nada.',
    allGood: 'Tus contraseñas están bien',
    attention_one: '{{count, number}} cuenta requiere atención',
    attention_other: '{{count, number}} cuentas requieren atención',
    pending: {
      title: 'Registros pendientes ({{total, number}})',
      message: 'El sitio no los ha confirmado. Abre uno para reenviarlo.',
    },
    reused: {
      title: 'Contraseñas repetidas ({{total, number}})',
      message:
        'Una sola filtración las expondría todas. Cambia la contraseña en cada sitio y guárdala aquí.',
    },
    short: {
      title: 'Contraseñas cortas ({{total, number}})',
      message:
        'Tienen menos de {{limit}} caracteres. Elige una más larga en el sitio y guárdala aquí.',
    },
  },
  integration: {
    title: 'Integración',
    intro:
      'Para quienes administran un sitio. Muestra un código QR en tu página de acceso, recibe un POST JSON del teléfono e inicia la sesión del navegador al que mostraste ese id de sesión.',
    codes: {
      title: 'Códigos QR',
      note: 'Aplica codificación porcentual a cada valor, con %20 para el espacio. Un código admite hasta 2048 caracteres. La url debe estar exactamente en el dominio de la cuenta guardada. El sid debe ser aleatorio, de corta duración y de un solo uso. En un registro, need es password, otp o both. El parámetro opcional title sugiere el nombre visible.',
    },
    requests: {
      title: 'Qué envía el teléfono',
      note: 'Un POST a la url como application/json, sin cookies. Se envía otp si la cuenta tiene clave 2FA, y otpSecret si el registro creó una. Un registro puede reenviarse, así que repetirlo debe ser inofensivo.',
    },
    replies: {
      title: 'Qué responde tu sitio',
      note: 'Responde en un máximo de 15 segundos y 64 KB. La persona ve tu message como texto sin formato, hasta 300 caracteres, y escribe el código confirm en su navegador. Un estado 5xx le permite reintentar. Nunca se siguen las redirecciones, y cualquier otra respuesta cuenta como rechazo.',
    },
    formats: {
      signInCode: 'Código de acceso',
      registrationCode: 'Código de registro',
      accountCode: 'Código de cuenta',
      otpCode: 'Código de configuración 2FA',
      signInRequest: 'Solicitud de acceso',
      registrationRequest: 'Solicitud de registro',
      successReply: 'Éxito, estado 200',
      confirmReply: 'Éxito con código para escribir (opcional)',
      refusalReply: 'Rechazo, estado 4xx',
    },
  },
  about: {
    title: 'Acerca de',
    version: 'Versión {{version}}',
    licences: 'Licencias de código abierto',
    privacy: {
      title: 'Privacidad',
      message:
        'Scanlatch no tiene servidor, cuenta de usuario ni analíticas. Tu bóveda se cifra en este teléfono. Scanlatch solo envía un inicio de sesión o un registro, al sitio que confirmaste, cuando tocas Enviar. Las imágenes de la cámara nunca se guardan.',
    },
  },
};
