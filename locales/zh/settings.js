// Simplified Chinese text of Settings and the screens that it leads to.
export default {
  settings: {
    title: '设置',
    sections: { vault: '保险库', security: '安全', display: '显示', information: '信息' },
    biometrics: {
      title: '指纹解锁',
      turnOn: '输入 PIN 码以开启指纹解锁。',
      turnOff: '输入 PIN 码以关闭指纹解锁。',
    },
    allowHttp: { title: '允许 HTTP 网站', note: '不加密。每次发送前都会提醒。' },
    autoLockMinutes: {
      title: '自动锁定',
      note: '离开 Scanlatch 后多久锁定。',
      immediately: '立即',
      after_other: '{{count}} 分钟后',
    },
    clipboardClearSec: {
      title: '清空剪贴板',
      note: '复制的凭据在剪贴板中保留多久。在 iPhone 上，离开 Scanlatch 后最多保留 25 秒。',
      after_other: '{{count}} 秒后',
    },
    appearance: {
      title: '外观',
      note: '“跟随系统”会使用手机的浅色或深色设置。',
      system: '跟随系统',
      light: '浅色',
      dark: '深色',
    },
    language: { title: '语言', note: '系统的权限提示会使用手机的语言。', system: '跟随系统' },
    sortOrder: {
      title: '账户排序',
      note: '收藏的账户始终排在最前。',
      name: '按名称',
      lastUsed: '按最近使用',
    },
  },
  changePin: {
    title: '更改 PIN 码',
    current: { title: '输入当前 PIN 码', message: '然后即可设置新的 PIN 码。' },
    done: 'PIN 码已更改。',
  },
  vaultCheck: {
    title: '保险库检查',
    offline: '检查在本机完成，未发送任何内容。',
    allGood: '你的密码状况良好',
    attention_other: '{{count, number}} 个账户需要处理',
    pending: {
      title: '待确认的注册（{{total, number}}）',
      message: '网站尚未确认这些账户。打开即可重新发送。',
    },
    reused: {
      title: '重复使用的密码（{{total, number}}）',
      message: '一处泄露就会全部受影响。请在各网站设置新密码，并保存到这里。',
    },
    short: {
      title: '过短的密码（{{total, number}}）',
      message: '这些密码少于 {{limit}} 个字符。请在网站上设置更长的密码，并保存到这里。',
    },
  },
  integration: {
    title: '接入说明',
    intro:
      '面向网站运营者。在登录页显示二维码，接收手机发来的一次 JSON POST 请求，然后让显示该会话 ID 的浏览器登录。',
    codes: {
      title: '二维码',
      note: '所有值都要进行百分号编码，空格写作 %20。二维码最多包含 2,048 个字符。url 的域名必须与账户保存的域名完全一致。sid 必须随机、有效期短且只能使用一次。注册时的 need 为 password、otp 或 both。可选的 title 用于建议显示名称。',
    },
    requests: {
      title: '手机发送的内容',
      note: '以 application/json 向 url 发送 POST 请求，不带 Cookie。账户有两步验证密钥时会发送 otp，注册时生成了密钥则会发送 otpSecret。注册请求可能重发，因此重复请求不得产生副作用。',
    },
    replies: {
      title: '网站应返回的内容',
      note: '请在 15 秒内响应，且不超过 64 KB。message 会以纯文本显示给用户，最多 300 个字符；confirm 确认码由用户输入浏览器。状态码为 5xx 时用户可以重试。不会跟随重定向，其他任何响应均视为拒绝。',
    },
    formats: {
      signInCode: '登录二维码',
      registrationCode: '注册二维码',
      accountCode: '账户二维码',
      otpCode: '两步验证设置二维码',
      signInRequest: '登录请求',
      registrationRequest: '注册请求',
      successReply: '成功，状态码 200',
      confirmReply: '成功，需输入确认码（可选）',
      refusalReply: '拒绝，状态码 4xx',
    },
  },
  about: {
    title: '关于',
    version: '版本 {{version}}',
    licences: '开源许可',
    privacy: {
      title: '隐私',
      message:
        'Scanlatch 没有服务器，无需注册，也不做数据分析。保险库在这部手机上加密。只有当你轻点“发送”时，Scanlatch 才会向你确认过的网站发送登录或注册信息。相机画面从不保存。',
    },
  },
};
