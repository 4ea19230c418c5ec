// Simplified Chinese text of Setup, Lock and the recovery screens.
export default {
  setup: {
    tagline: '扫一扫，即刻登录。',
    start: '开始使用',
    scan: { title: '扫码登录', message: '对准网站登录页上的二维码，核对网站后轻点“发送”。' },
    vault: { title: '数据只留在这部手机上', message: '密码和动态验证码均已加密，离线也能使用。' },
    backup: {
      title: '手机丢失后只能靠备份找回',
      message: '保险库只能在这部手机上打开。请导出备份并存放在别处。',
    },
    biometrics: {
      title: '要用指纹解锁吗？',
      message: '使用这部手机已录入的指纹或面容。PIN 码始终可用，请务必记住。',
      failed: '指纹解锁未开启，你可以在“设置”中开启。',
    },
  },
  pin: {
    choose: {
      title: '设置 PIN 码',
      message: '请输入 {{min}} 至 {{max}} 位数字。忘记后无人能帮你重置。',
    },
    repeat: { title: '确认 PIN 码', message: '请再输入一次相同的数字。' },
    digitCount_other: '已输入 {{count}} 位',
    confirmIdentity: '验证身份',
    erase: '删除最后一位',
    useBiometrics: '使用指纹',
    lockedOut: 'PIN 码错误次数过多，请在 {{time}} 后重试。',
  },
  lock: {
    title: '输入 PIN 码',
    message: 'Scanlatch 已锁定。',
    unlock: '解锁',
    biometricPrompt: '解锁 Scanlatch',
    enablePrompt: '开启指纹解锁',
  },
  pinPractice: {
    reminder: '还记得 PIN 码吗？',
    title: '练习输入 PIN 码',
    message: '指纹无法使用时会用到它。',
    start: '练习',
    done: '输入正确。',
    forgotten: {
      action: '我忘记了',
      title: '请立即导出备份',
      message:
        '你仍可用指纹创建备份。妥善保存后锁定应用，选择“忘记 PIN 码？”，用新的 PIN 码重新开始，再导入备份。',
    },
  },
  forgotPin: {
    title: '忘记 PIN 码？',
    message:
      'PIN 码从不离开这部手机，因此无人能重置。你可以抹掉保险库，设置新的 PIN 码，再导入备份。',
    biometricHint: '你的指纹仍然可用。抹掉之前，请先用指纹解锁，并在“设置”中导出备份。',
    erase: '抹掉并重新开始',
  },
  erase: {
    title: '要抹掉这部手机上的保险库吗？',
    message:
      '所有密码和两步验证密钥都将被永久删除，只能通过备份找回。接下来你可以设置新的 PIN 码并导入备份。',
    confirm: '全部抹掉',
    devicePrompt: '抹掉 Scanlatch 保险库',
  },
  recovery: {
    keyMissing: {
      title: '保险库的密钥已丢失',
      message:
        '加密的账户还在，但缺少密钥。应用数据迁移到另一部手机时会出现这种情况。没有任何内容被抹掉，你可以用 Scanlatch 备份找回账户。',
    },
    unavailable: {
      title: '暂时无法读取保险库',
      message: '手机存储没有响应。没有任何内容被抹掉。请重启手机后重试。',
    },
    unchanged: '仍然无法打开保险库。',
    useBiometrics: '用指纹恢复',
    restore: '从备份重新开始',
  },
  damage: {
    title: '保险库的部分内容无法读取',
    restore: '导入备份',
    pagesLost_other:
      '有 {{count}} 个账户已损坏，已原样保留。其余账户可正常使用。导入备份即可找回。',
    uncountedPagesLost: '部分账户可能已损坏，已原样保留。其余账户可正常使用。导入备份即可找回。',
    rootLost: '保险库的索引已损坏，恢复的账户不含历史记录。请与备份核对。',
    storageUnavailable: '手机存储没有响应，账户可能显示不全，更改也无法保存。请重启应用。',
    newerFormat: '此保险库由更新版本的 Scanlatch 保存，请更新应用后再打开。',
  },
};
