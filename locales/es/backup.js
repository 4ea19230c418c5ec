// Spanish text of Backup, Export and Import.
export default {
  backup: {
    title: 'Copia e importación',
    heading: 'Guarda una copia en otro lugar',
    message:
      'Tu bóveda solo se abre en este teléfono. Si lo pierdes, solo podrás recuperarla con una copia de seguridad.',
    reminder: 'Haz una copia de tus cambios',
    status: {
      outdated: 'Hay cambios sin copia',
      current: 'No hay cambios pendientes',
      lastExport: 'Última exportación: {{time}}',
    },
  },
  export: {
    title: 'Exportar una copia',
    identity: 'La copia de seguridad contiene todas las credenciales de tu bóveda.',
    intro_one:
      'Se guardará {{count, number}} cuenta en un archivo cifrado con la frase secreta que elijas.',
    intro_other:
      'Se guardarán las {{count, number}} cuentas en un archivo cifrado con la frase secreta que elijas.',
    incomplete: 'Esta copia estará incompleta',
    passphraseHint: 'Al menos {{limit}} caracteres. Varias palabras sin relación funcionan bien.',
    warning:
      'Nadie podrá abrir la copia sin esta frase secreta, así que anótala en un lugar seguro.',
    start: 'Exportar',
    encrypting: 'Cifrando tu copia',
    question: '¿Guardaste el archivo?',
    advice: 'Guárdalo fuera de este teléfono, por ejemplo en otro equipo o en la nube.',
    kept: 'Sí, lo guardé',
    shareAgain: 'Volver a compartir',
    recorded: 'Listo. Tu copia quedó registrada.',
    empty: { title: 'Aún no hay nada que guardar', message: 'Añade una cuenta y vuelve aquí.' },
  },
  import: {
    title: 'Importar',
    summary: 'Desde una copia, un autenticador o un gestor de contraseñas',
    heading: 'Trae tus cuentas',
    message:
      'Elige una copia de seguridad de Scanlatch o un archivo exportado de otro autenticador o gestor de contraseñas. Antes verás una vista previa.',
    chooseFile: 'Elegir archivo',
    transfer: {
      title: 'Escanear códigos de transferencia',
      message: 'Desde Google Authenticator',
      progress: '{{received}} de {{total}}',
      hint: 'Muestra el siguiente código',
      finish: 'Importar solo estas',
    },
    guide: {
      link: 'Cómo exportar desde tu app',
      title: 'Cómo exportar',
      authenticator: 'Autenticadores',
      passwordManager: 'Gestores de contraseñas',
    },
    encrypted: {
      title: 'Este archivo está cifrado',
      message: 'Escribe la frase secreta que elegiste al exportarlo desde {{source}}.',
    },
    open: 'Abrir archivo',
    reading: 'Leyendo tus cuentas',
    saving: 'Guardando tus cuentas',
    counts: '{{added}}, {{duplicates}}',
    newCount_one: '{{count, number}} nueva',
    newCount_other: '{{count, number}} nuevas',
    duplicateCount_one: '{{count, number}} duplicada',
    duplicateCount_other: '{{count, number}} duplicadas',
    skippedCount_one: '{{count, number}} excluida',
    skippedCount_other: '{{count, number}} excluidas',
    pairCount_one: '{{count, number}} par para combinar',
    pairCount_other: '{{count, number}} pares para combinar',
    mode: 'Cómo importar',
    modes: {
      merge: { title: 'Fusionar', message: 'Añade las cuentas nuevas y omite las idénticas.' },
      replace: {
        title: 'Reemplazar todo',
        message: 'Elimina todas las cuentas actuales y deja solo las importadas.',
      },
    },
    sections: {
      skipped: { title: 'Excluidas', message: 'No se importarán. Consérvalas en la otra app.' },
      warnings: {
        title: 'Importadas sin sus códigos',
        message: 'Sigue usando la otra app para estos códigos.',
      },
      conflicts: {
        title: 'Duplicadas con diferencias',
        message: 'El dominio y el usuario ya están guardados, con otros datos.',
      },
      pairs: {
        title: 'Contraseñas y códigos para combinar',
        message: 'Cada par será una sola cuenta. Desactiva los que no vayan juntos.',
      },
    },
    differs: 'Diferencias: {{fields}}',
    forAll: 'Para todas',
    choices: { combine: 'Combinar', keepBoth: 'Dejar ambas', skip: 'Omitir' },
    pair: 'Contraseña: {{password}}\nCódigo: {{code}}',
    commit: { merge: 'Importar cuentas', replace: 'Reemplazar todas las cuentas' },
    replace: {
      title: '¿Reemplazar todo?',
      message_one:
        'Se eliminará para siempre {{count, number}} cuenta de este teléfono, con su historial.',
      message_other:
        'Se eliminarán para siempre las {{count, number}} cuentas de este teléfono, con su historial.',
      pending: 'También se eliminarán los registros pendientes: {{names}}',
      confirm: 'Eliminar y reemplazar',
    },
    done: {
      title: 'Importación completada',
      message_one: 'Tu bóveda ahora tiene {{count, number}} cuenta.',
      message_other: 'Tu bóveda ahora tiene {{count, number}} cuentas.',
    },
    deleteExport: {
      title: 'Ahora elimina el archivo exportado',
      message:
        'No está cifrado: quien lo encuentre podrá leer tus credenciales. Vacía también la papelera.',
    },
  },
};
