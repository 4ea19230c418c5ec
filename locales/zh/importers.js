// Simplified Chinese wording of the errors in imported files, and of how to export from each app.
export default {
  errors: {
    fileTooLarge: '文件超过 {{megabytes}} MB，请分批导出。',
    tooManyEntries: '文件中的条目超过了保险库 {{limit, number}} 个的上限。',
    emptyFile: '文件中没有账户。请重新导出，或选择其他文件。',
    unknownFile:
      'Scanlatch 无法识别此文件。如果是你自己的表格，请在第一行写上 Title、URL、Username、Password 等列名，并存为 CSV。',
    notUtf8: '此文件不是 UTF-8 文本，密码可能出现乱码。请存为“CSV UTF-8”，或重新导出。',
    archiveFile:
      '这是 zip 压缩包或电子表格工作簿。请导出或另存为 CSV，或解压后选择其中的 CSV 或 JSON 文件。',
    keePassFile: '这是 KeePass 数据库。请用 KeePass 或 KeePassXC 打开并导出为 CSV。',
    imageFile: '这是一张图片。要识别其中的二维码，请使用扫一扫中的照片按钮。',
    csvExportNeeded: '无法打开这种 {{app}} 导出文件，请改为导出 CSV。',
    unsupportedEncryption: '不支持此 {{app}} 导出文件的加密方式。请不设密码，以明文重新导出。',
    bitwardenAccountRestricted:
      '“账户限制”类型的文件只能由你的 Bitwarden 账户打开。请以“密码保护”类型或普通 .json 重新导出。',
    bitwardenArgon2: '此 Bitwarden 导出文件受 Argon2 保护，无法打开。请以普通 .json 重新导出。',
    scryptTooLarge: '解密此文件需要超过 {{megabytes}} MB 的内存。请不加密重新导出。',
    csvQuoteError:
      '第 {{line}} 行有多余或未闭合的引号。请用英文双引号括起整个值，并将其中的引号写两遍。',
    damagedTransferCode: '此 Google 身份验证器二维码不完整或已损坏，请重新扫描或复制。',
    csvRowMismatch: '第 {{line}} 行的列与表头不一致。含有逗号或分号的值请用英文双引号括起。',
    csvRowAboveHeader: '第 {{line}} 行位于列名行之上，请移到列名行下方。',
    unreadableLine: '第 {{line}} 行不是两步验证链接。',
    unreadableEntry: '此条目已损坏，或 Scanlatch 无法识别其格式。',
    emptyEntry: '此条目为空。',
    folderEntry: '这是文件夹，不是账户。它会成为其中账户的分组。',
    trashedEntry: '此条目在回收站中。如需导入，请先恢复再重新导出。',
    passkeyLeftOut: 'Scanlatch 无法保存其通行密钥，此账户的其余信息会照常导入。',
    missingTransferPart: '缺少第 {{part}} 个二维码（共 {{total}} 个）。扫描后才能导入其中的账户。',
    otpKeptInNotes: 'Scanlatch 无法用此两步验证密钥生成验证码，已将其存入备注。请在原应用中保留。',
  },
  importSources: {
    googleAuthenticator:
      '在菜单中选择“转移账号”>“导出账号”。用 Scanlatch 逐个扫描二维码（顺序不限），或在扫一扫中选择它们的照片。',
    twoFas: '在设置中选择“2FAS 备份”>“导出”。是否设置密码均可。',
    aegis: '在设置中选择“导入与导出”>“导出”，格式选 Aegis（.JSON）。是否加密均可。',
    andOtp: '在菜单中选择“备份”，创建明文备份。',
    bitwardenAuthenticator: '在设置中选择“导出”，格式选 .json 或 .csv。',
    enteAuth: '在菜单中选择“数据”>“导出代码”>“纯文本”。',
    freeOtpPlus: '在菜单中选择“导出”，格式选 JSON 或 Key URI。',
    lastPassAuthenticator: '在设置中选择“Transfer accounts”>“Export accounts to file”。',
    protonAuthenticator: '在设置中选择“导出”，不要设置密码。',
    stratum: '在菜单中选择“备份”，不设密码保存为文件。',
    uriList:
      '许多应用可导出每行一个 otpauth:// 链接的文本文件。选择该文件，或将其内容粘贴到扫一扫中。',
    onePassword: '在桌面应用中选择“文件”>“导出”，格式选 CSV。',
    applePasswords:
      '在 Mac 的“密码”中选择“文件”>“导出所有密码”。在 iPhone 上，从 Safari 浏览器的设置中导出，解压后选择密码的 CSV 文件。',
    bitwarden: '选择“导出密码库”，格式选 .json 或 .csv。加密导出时须选“密码保护”，而非“账户限制”。',
    chrome: '在 Google 密码管理工具中打开设置，选择“导出密码”。',
    dashlane: '在设置中选择“导出数据”，格式选 CSV。解压后选择 credentials.csv。',
    firefox: '在电脑上打开“密码”，在 ⋯ 菜单中选择“导出密码”。',
    keePass: '选择“文件”>“导出”，格式选 KeePass CSV (1.x)。',
    keePassXc: '选择“数据库”>“导出”>“CSV 文件”。',
    lastPass: '在电脑上打开保险库，选择“Advanced Options”>“Export”。',
    nordPass: '在设置中选择“Export items”。',
    protonPass: '在电脑上打开设置，选择“导出”，格式选 CSV。',
    spreadsheet:
      '将各列命名为 Title、URL、Username、Password、Notes 等，并存为“CSV UTF-8”。其他列会存入备注。',
  },
};
