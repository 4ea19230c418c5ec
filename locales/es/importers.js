// Spanish wording of the errors in imported files, and of how to export from each app.
export default {
  errors: {
    fileTooLarge: 'El archivo supera los {{megabytes}} MB. Expórtalo en partes más pequeñas.',
    tooManyEntries:
      'El archivo tiene más de {{limit, number}} entradas, el máximo que admite la bóveda.',
    emptyFile: 'El archivo no contiene cuentas. Vuelve a exportarlo o elige otro.',
    unknownFile:
      'Scanlatch no reconoce este archivo. Si es una hoja de cálculo tuya, ponle una primera fila como Title, URL, Username, Password y guárdala como CSV.',
    notUtf8:
      'El archivo no es texto UTF-8, así que sus contraseñas podrían leerse mal. Guárdalo como «CSV UTF-8» o vuelve a exportarlo.',
    archiveFile:
      'Es un archivo zip o un libro de hojas de cálculo. Expórtalo o guárdalo como CSV, o descomprímelo y elige el CSV o JSON que contiene.',
    keePassFile:
      'Es una base de datos de KeePass. Ábrela en KeePass o KeePassXC y expórtala como CSV.',
    imageFile: 'Es una imagen. Para leer su código QR, usa el botón de foto del escáner.',
    csvExportNeeded: 'Este tipo de archivo de {{app}} no se puede abrir aquí. Expórtalo como CSV.',
    unsupportedEncryption:
      'Este archivo de {{app}} usa un cifrado que no se puede abrir aquí. Vuelve a exportarlo sin cifrar y sin contraseña.',
    bitwardenAccountRestricted:
      'Solo tu cuenta de Bitwarden puede abrir una exportación de tipo «Cuenta restringida». Vuelve a exportar como «Protegido con contraseña» o como .json sin cifrar.',
    bitwardenArgon2:
      'Este archivo de Bitwarden está protegido con Argon2 y no se puede abrir aquí. Vuelve a exportarlo como .json sin cifrar.',
    scryptTooLarge:
      'El cifrado de este archivo necesita más de {{megabytes}} MB de memoria. Vuelve a exportarlo sin cifrar.',
    csvQuoteError:
      'La línea {{line}} tiene comillas sueltas o sin cerrar. Pon todo el valor entre comillas y duplica las que tenga dentro.',
    damagedTransferCode:
      'Este código de Google Authenticator está incompleto o dañado. Vuelve a escanearlo o copiarlo.',
    csvRowMismatch:
      'La línea {{line}} no tiene las mismas columnas que el encabezado. Si un valor lleva coma o punto y coma, ponlo entre comillas.',
    csvRowAboveHeader:
      'La línea {{line}} está encima de los nombres de columna. Muévela debajo de esa fila.',
    unreadableLine: 'La línea {{line}} no es un enlace 2FA.',
    unreadableEntry: 'Esta entrada está dañada o tiene un formato que Scanlatch no reconoce.',
    emptyEntry: 'Esta entrada está vacía.',
    folderEntry: 'Es una carpeta, no una cuenta. Sus cuentas la conservan como grupo.',
    trashedEntry:
      'Esta entrada estaba en la papelera. Para importarla, restáurala y vuelve a exportar.',
    passkeyLeftOut:
      'Scanlatch no puede guardar su llave de acceso. El resto de la cuenta sí se importa.',
    missingTransferPart:
      'Falta el código {{part}} de {{total}}. Escanéalo también para importar sus cuentas.',
    otpKeptInNotes:
      'Scanlatch no puede generar códigos con su clave 2FA, así que la guarda en las notas. Consérvala en la otra app.',
  },
  importSources: {
    googleAuthenticator:
      'En el menú, elige Transferir cuentas > Exportar cuentas. Escanea cada código con Scanlatch, en cualquier orden, o elige sus fotos en el escáner.',
    twoFas:
      'En Ajustes, elige Copia de seguridad de 2FAS > Exportar. Funciona con o sin contraseña.',
    aegis:
      'En Ajustes, elige Importar y exportar > Exportar, en formato Aegis (.JSON). Funciona con o sin cifrado.',
    andOtp: 'En el menú, elige Copia de seguridad y crea una en texto plano.',
    bitwardenAuthenticator: 'En Ajustes, elige Exportar, como .json o .csv.',
    enteAuth: 'En el menú, elige Datos > Exportar códigos > Texto sin formato.',
    freeOtpPlus: 'En el menú, elige Exportar, en formato JSON o Key URI.',
    lastPassAuthenticator:
      'En Configuración, elige Transferir cuentas > Exportar cuentas a un archivo.',
    protonAuthenticator: 'En Ajustes, elige Exportar, sin contraseña.',
    stratum: 'En el menú, elige Copia de seguridad y guárdala en un archivo sin contraseña.',
    uriList:
      'Muchas otras apps exportan un archivo de texto con un enlace otpauth:// por línea. Elige ese archivo o pega su texto en el escáner.',
    onePassword: 'En la app de escritorio, elige Archivo > Exportar, en formato CSV.',
    applePasswords:
      'En Contraseñas para Mac, elige Archivo > Exportar todas las contraseñas. En un iPhone, exporta desde los ajustes de Safari, descomprime el archivo y elige el CSV de contraseñas.',
    bitwarden:
      'Elige Exportar caja fuerte, como .json o .csv. Si lo cifras, debe ser «Protegido con contraseña», no «Cuenta restringida».',
    chrome:
      'En el Gestor de contraseñas de Google, abre Configuración y elige Exportar contraseñas.',
    dashlane:
      'En Configuración, elige Exportar datos, como CSV. Descomprime el archivo y elige credentials.csv.',
    firefox:
      'En la versión de escritorio, abre Contraseñas y, en el menú ⋯, elige Exportar contraseñas.',
    keePass: 'Elige Archivo > Exportar, en formato KeePass CSV (1.x).',
    keePassXc: 'Elige Base de datos > Exportar > Archivo CSV.',
    lastPass: 'En la versión de escritorio de tu bóveda, elige Opciones avanzadas > Exportar.',
    nordPass: 'En Ajustes, elige Exportar elementos.',
    protonPass: 'En la versión de escritorio, abre Ajustes y elige Exportar, en formato CSV.',
    spreadsheet:
      'Pon nombre a las columnas, como Title, URL, Username, Password y Notes, y guarda como «CSV UTF-8». Las demás columnas irán a las notas.',
  },
};
