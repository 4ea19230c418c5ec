// Spanish text of the Scanner, Sign-in confirm, the Offline panel and Register.
export default {
  scanner: {
    title: 'Escáner',
    close: 'Cerrar el escáner',
    hint: 'Apunta la cámara a un código QR',
    keyHint: 'Apunta la cámara al código de configuración 2FA',
    torchOn: 'Encender linterna',
    torchOff: 'Apagar linterna',
    photo: 'Leer de una foto',
    paste: 'Pegar un código',
    openSettings: 'Abrir ajustes',
    denied: {
      title: 'Sin acceso a la cámara',
      message:
        'Scanlatch necesita la cámara para leer códigos QR y nunca graba nada. Dale permiso en los ajustes del teléfono.',
    },
    failed: {
      title: 'La cámara no se inició',
      message: 'Puede que otra app la esté usando. Cierra esa app y vuelve a abrir el escáner.',
    },
  },
  target: {
    https: 'HTTPS',
    http: 'HTTP',
    httpRefused: 'Este sitio no está cifrado',
    destination: 'Solo se envía a {{url}}',
    source: {
      link: 'Este código viene de un enlace, no de tu cámara. Cualquiera puede enviarte un enlace.',
      photo:
        'Este código viene de una foto, no de tu cámara. Cualquiera puede enviarte una imagen.',
      paste: 'Este código se pegó; no lo leyó tu cámara. Cualquiera puede enviarte un texto.',
    },
    sourceDialog: {
      title: '¿Lo iniciaste tú?',
      message:
        'Si alguien te envió este código, al continuar le darás acceso a tu cuenta de {{host}}.',
      confirm: 'Sí, fui yo',
    },
    httpDialog: {
      title: '¿Enviar sin cifrar?',
      message: '{{host}} usa HTTP, así que cualquiera en esta red podría leer tu contraseña.',
      confirm: 'Enviar de todos modos',
    },
  },
  signIn: {
    title: 'Iniciar sesión',
    question: '¿Abriste tú la página de acceso de este sitio? Si no, cancela.',
    signInAs: 'Iniciar sesión como',
    lastUsed: 'Último uso: {{time}}',
    neverUsed: 'Aún no se ha usado aquí',
    noAccount: 'No tienes ninguna cuenta para este dominio.',
    addAccount: 'Añadir cuenta para este dominio',
    lookalike: {
      title: 'Este sitio no es {{savedHost}}',
      message:
        'Tu cuenta es de {{savedHost}}. Esta dirección solo se le parece y puede ser un engaño para robar tu contraseña.',
    },
    endpoint: {
      path: 'Este código apunta a otra página',
      port: 'Este código apunta a otro puerto',
      downgrade: 'Este código pasa de HTTPS a HTTP',
      message: 'Antes iniciaste sesión en {{previous}}. Envía solo si esperabas este cambio.',
    },
    success: { title: 'Sesión iniciada', message: 'Vuelve a {{host}}. La página continuará sola.' },
    confirmCode: {
      title: 'Un paso más',
      message: 'Escribe este código en la página de {{host}} que abriste.',
      warning: 'No le des este código a nadie. Quien te lo pida intenta entrar en tu nombre.',
    },
    failure: 'No se inició sesión',
    scanAgain: 'Volver a escanear',
    notLogged:
      'No se pudo añadir este intento al historial. Puede que el teléfono no tenga espacio.',
  },
  outcome: {
    siteSays: '{{host}} dice',
    clockSkew_one:
      'El reloj del teléfono difiere {{count, number}} segundo del reloj del sitio; quizá por eso falló el código de un solo uso. Activa la fecha y hora automáticas.',
    clockSkew_other:
      'El reloj del teléfono difiere {{count, number}} segundos del reloj del sitio; quizá por eso falló el código de un solo uso. Activa la fecha y hora automáticas.',
    reasons: {
      siteRefused: 'El sitio rechazó la solicitud.',
      redirect: 'El sitio intentó pasar tus datos a otra dirección, así que Scanlatch se detuvo.',
      unexpectedReply: 'Scanlatch no entendió la respuesta del sitio.',
      replyTooLarge: 'La respuesta del sitio superó los 64 KB, así que Scanlatch dejó de leerla.',
      serverError:
        'El sitio tuvo un problema (error {{status}}). Vuelve a intentarlo en un momento.',
      timeout: 'El sitio no respondió en 15 segundos.',
      unreachable: 'No se pudo conectar con el sitio.',
      offline: 'El teléfono no tiene conexión, así que no se envió nada.',
    },
  },
  register: {
    title: 'Registro',
    question: '¿Crear una cuenta en este sitio? Continúa solo si abriste tú su página.',
    displayName: 'Nombre visible',
    optional: 'Este sitio no la pide.',
    add: { password: 'Añadir contraseña', otp: 'Añadir clave 2FA' },
    generate: { password: 'Generar otra contraseña', otp: 'Generar otra clave' },
    alreadySaved:
      'Ya tienes aquí una cuenta con este usuario. Se quedará como está y se añadirá otra.',
    reusesSecrets: 'Esto completa tu registro pendiente con las credenciales que ya se guardaron.',
    success: {
      title: 'Cuenta creada',
      message: 'Ya está en tu bóveda. Para usarla, escanea el código de acceso de {{host}}.',
    },
    pending: {
      title: 'Guardada como pendiente',
      message: '{{host}} no ha confirmado la cuenta. Sus credenciales están a salvo en tu bóveda.',
    },
    unconfirmed: 'El sitio no ha confirmado esta cuenta.',
    resendHint: '«Reenviar» usa las mismas credenciales, así que puedes reintentarlo sin riesgo.',
    mayExist:
      'Puede que la cuenta ya exista: prueba a iniciar sesión. Si no funciona, escanea un código de registro nuevo. Se usarán las mismas credenciales.',
    refusedHint: 'Si el usuario ya existe, elige otro. Se usarán las mismas credenciales.',
    changeLogin: 'Cambiar usuario',
    resend: 'Reenviar',
    scanFresh: 'Escanear otro código',
    viewAccount: 'Ver cuenta',
  },
  offline: {
    title: 'Acceso sin conexión',
    typeOnlyAt: 'Escribe estos datos solo en {{host}}. Comprueba antes la dirección del navegador.',
    holdHint: 'Mantén presionado el ojo para ver la contraseña.',
    tryAnyway: 'Intentar de todos modos',
  },
};
