// English wording of the errors in imported files, and of how to export from each app.
export default {
  errors: {
    fileTooLarge: 'This file is larger than {{megabytes}} MB. Export it in smaller parts.',
    tooManyEntries:
      'This file has more than {{limit, number}} entries, which is the most that a vault holds.',
    emptyFile: 'This file has no accounts in it. Export it again, or choose another file.',
    unknownFile:
      'This isn’t an export that Scanlatch knows. If it’s your own spreadsheet, give it a first row such as Title, URL, Username, Password, and save it as CSV.',
    notUtf8:
      'This file isn’t UTF-8 text, so its passwords could come out wrong. Save it as “CSV UTF-8”, or export it again.',
    archiveFile:
      'This is a zip archive or a spreadsheet workbook. Export or save it as CSV instead, or unzip it and choose the CSV or JSON file inside.',
    keePassFile:
      'This is a KeePass database. Open it in KeePass or KeePassXC and export it as CSV instead.',
    imageFile: 'This is a picture. To read a QR code in it, use the photo button in the scanner.',
    csvExportNeeded: 'This kind of {{app}} export can’t be opened here. Export as CSV instead.',
    unsupportedEncryption:
      'This {{app}} export has a kind of encryption that can’t be opened here. Export it again as plain text, without a password.',
    bitwardenAccountRestricted:
      'Only your Bitwarden account can open an “Account restricted” export. Export again as “Password protected”, or as plain .json.',
    bitwardenArgon2:
      'This Bitwarden export is protected with Argon2, which can’t be opened here. Export again as plain .json.',
    scryptTooLarge:
      'This file’s encryption needs more than {{megabytes}} MB of memory. Export it again without encryption.',
    csvQuoteError:
      'Line {{line}} has a stray or unclosed quotation mark. Put that whole value in quotation marks and double the ones inside it.',
    damagedTransferCode:
      'This Google Authenticator code is cut off or damaged. Scan or copy it again.',

    csvRowMismatch:
      'Line {{line}} doesn’t have the same columns as the header. If a value has a comma or semicolon in it, put it in quotation marks.',
    csvRowAboveHeader: 'Line {{line}} is above the row of column names. Move it below that row.',
    unreadableLine: 'Line {{line}} isn’t a two-factor link.',
    unreadableEntry: 'This entry is damaged, or has a form that Scanlatch doesn’t know.',
    emptyEntry: 'This entry is empty.',
    folderEntry: 'This is a folder, not an account. Its accounts keep it as their group.',
    trashedEntry: 'This entry was in the trash. To import it, restore it and export again.',
    passkeyLeftOut: 'Scanlatch can’t hold its passkey. The rest of this account is imported.',
    missingTransferPart:
      'Code {{part}} of {{total}} is missing. Scan it too to import the accounts in it.',
    otpKeptInNotes:
      'Scanlatch can’t make codes from its two-factor key, so the key is in its notes. Keep it in the other app.',
  },
  importSources: {
    googleAuthenticator:
      'In the menu, choose Transfer accounts, then Export accounts. Scan each code with Scanlatch, in any order, or pick photos of them in the scanner.',
    twoFas: 'In Settings, choose 2FAS Backup, then Export. It works with or without a password.',
    aegis:
      'In Settings, choose Import & Export, then Export, in the Aegis (.JSON) format. It works with or without encryption.',
    andOtp: 'In the menu, choose Backup, and make a plain-text backup.',
    bitwardenAuthenticator: 'In Settings, choose Export, as .json or .csv.',
    enteAuth: 'In the menu, choose Data, then Export codes, then Plain text.',
    freeOtpPlus: 'In the menu, choose Export, in the JSON or the Key URI format.',
    lastPassAuthenticator: 'In Settings, choose Transfer accounts, then Export accounts to file.',
    protonAuthenticator: 'In Settings, choose Export, without a password.',
    stratum: 'In the menu, choose Back up, and save to a file without a password.',
    uriList:
      'Many other apps export a text file with one otpauth:// link on each line. Choose that file, or paste its text in the scanner.',
    onePassword: 'In the desktop app, choose File, then Export, and pick the CSV format.',
    applePasswords:
      'In Passwords on a Mac, choose File, then Export All Passwords. On an iPhone, export from Safari’s settings, unzip the file and choose Passwords.csv.',
    bitwarden:
      'Choose Export vault, as .json or .csv. An encrypted export must be “Password protected”, not “Account restricted”.',
    chrome: 'In Google Password Manager, open Settings and choose Export passwords.',
    dashlane: 'In Settings, choose Export data, as CSV. Unzip the file and choose credentials.csv.',
    firefox: 'On a computer, open Passwords, then the ⋯ menu, and choose Export Passwords.',
    keePass: 'Choose File, then Export, and pick KeePass CSV (1.x).',
    keePassXc: 'Choose Database, then Export, then CSV File.',
    lastPass: 'In your vault on a computer, choose Advanced Options, then Export.',
    nordPass: 'In Settings, choose Export items.',
    protonPass: 'On a computer, open Settings, choose Export, and pick the CSV format.',
    spreadsheet:
      'Name the columns, such as Title, URL, Username, Password and Notes, and save as “CSV UTF-8”. Other columns go into the notes.',
  },
};
