// Spanish wording of the errors in scanned codes, OTP keys and the account form.
export default {
  unknownCode: 'No es un código de acceso, de cuenta ni de 2FA. Prueba con otro.',
  codeTooLong: 'Este código tiene demasiado texto para ser de acceso. Prueba con otro.',
  incompleteCode: 'A este código le faltan datos. Pide uno nuevo en el sitio.',
  malformedCode: 'Este código tiene caracteres mal codificados. Pide uno nuevo en el sitio.',
  ambiguousCode:
    'Este código repite un dato, así que no es de confianza. Pide uno nuevo en el sitio.',
  invalidCodeUrl:
    'La dirección de este código es incorrecta o está camuflada. Pide un código nuevo en el sitio.',
  unsupportedNeed:
    'Este sitio pide algo distinto de una contraseña o una clave 2FA. Regístrate en el propio sitio.',
  missingOtpSecret: 'Falta la clave 2FA. Vuelve a obtenerla en el sitio.',
  invalidOtpSecret:
    'Una clave 2FA solo tiene las letras A–Z y los dígitos 2–7. Compárala con la del sitio.',
  otpSecretTooShort:
    'Una clave 2FA tiene al menos {{limit}} caracteres. Comprueba que esté completa.',
  unsupportedOtpType:
    'Este tipo de código 2FA no es compatible. Elige uno por tiempo o por contador.',
  unsupportedOtpAlgorithm:
    'El algoritmo de esta clave no es compatible. Elige SHA1, SHA256 o SHA512.',
  invalidOtpDigits: 'No se admiten códigos de esta longitud. Elige 6 u 8 dígitos.',
  invalidOtpPeriod:
    'El periodo debe ser un número entero de segundos, hasta un día. Casi todos los sitios usan 30.',
  invalidOtpCounter:
    'El contador debe ser un número entero, 0 o mayor. Las claves nuevas empiezan en 0.',
  hostRequired: 'Escribe la dirección del sitio, como example.com.',
  invalidHost: 'No es una dirección web. Escribe una como example.com.',
  invalidOtherHost: 'Escribe una dirección web por línea, como login.example.com.',
  loginRequired: 'Escribe el usuario o correo con el que inicias sesión.',
  passwordRequired: 'Escribe una contraseña o añade una clave 2FA.',
  valueTooLong: 'Es demasiado largo. Usa {{limit}} caracteres como máximo.',
  notesTooLong: 'Las notas son demasiado largas. Usa {{limit}} caracteres como máximo.',
};
