// The table of column names, and the mapping of a header row onto entry fields.

// Names are normalized, and in order of preference where a file has several for one field.
const COLUMN_NAMES = {
  title: `title name itemname entry entryname sitename websitename service servicename issuer app
    application platform company account accountname título titulo nombre titel titre nom
    名前 名称 タイトル 标题 이름 제목`,
  url: `url loginuri loginurl uri urls websiteurl siteurl webaddress websiteaddress loginpage link
    host hostname domain website websites site web sitioweb sitio webseite siteweb
    网址 网站 サイト ウェブサイト 사이트 웹사이트`,
  login: `username loginusername loginname login user userid loginid usernameemail emailusername
    usernameoremail emailorusername loginemail emaillogin useremail email emailaddress mail
    usuario nombredeusuario correo benutzername benutzer identifiant utilisateur nomdutilisateur
    用户名 账号 ユーザー名 아이디 사용자이름`,
  password: `password loginpassword currentpassword passwords pass passwd pwd pw passphrase passcode
    contraseña contrasena clave passwort kennwort motdepasse 密码 パスワード 비밀번호`,
  otp: `totp logintotp otpauth otpurl otpuri totpuri otp otpsecret totpsecret otpkey totpkey
    onetimepassword 2fasecret 2fakey twofactorkey authenticatorkey 2fa`,
  notes: `notes note notesplain extra comments comment remarks memo description notas notizen
    备注 メモ 메모`,
  group: `group folder grouping category vault collections tags grupo carpeta categoría gruppe ordner
    分组 グループ 그룹`,
  favourite: 'favorite favourite fav starred star favorito',
};

const COLUMNS_BY_NAME = new Map(
  Object.entries(COLUMN_NAMES).flatMap(([field, names]) =>
    names.split(/\s+/).map((name, rank) => [name, { field, rank }]),
  ),
);

// A column with one of `names` fills `field` when no other column does, and the header has another
// column for one of the fields in `beside`. So "Account" is the login in "Site, Account, Password".
const AMBIGUOUS_COLUMNS = [
  { names: ['account', 'accountname'], field: 'login', beside: ['title', 'url'] },
  { names: ['site', 'website'], field: 'title', beside: ['url'] },
];

/** Ignores case, spacing and punctuation. */
function normalizeColumnName(label) {
  return label
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{Letter}\p{Number}]/gu, '');
}

function createColumn(label, index) {
  const name = normalizeColumnName(label);
  const { field, rank = COLUMNS_BY_NAME.size } = COLUMNS_BY_NAME.get(name) ?? {};
  return { index, label: label.trim(), name, field, rank };
}

/** Returns `{ index, label, name, field, rank }` for each cell. An unknown name has no `field`. */
export function mapColumns(headerCells) {
  const columns = headerCells.map(createColumn);
  const hasField = (field) => columns.some((column) => column.field === field);
  for (const column of columns) {
    // "Password (old)" is the password only when no other column is.
    const { field } = COLUMNS_BY_NAME.get(normalizeColumnName(column.label.split(/[(/]/)[0])) ?? {};
    if (field && !column.field && !hasField(field)) column.field = field;
  }
  for (const { names, field, beside } of AMBIGUOUS_COLUMNS) {
    const column = columns.find(({ name }) => names.includes(name));
    const hasNeighbour = columns.some((other) => other !== column && beside.includes(other.field));
    if (column && hasNeighbour && !hasField(field)) column.field = field;
  }
  // On its own, "Secret" can be a password, which must not be read as Base32.
  const secretColumn = columns.find(({ name }) => name === 'secret' || name === 'secretkey');
  if (secretColumn && columns.some(({ name }) => name === 'issuer')) secretColumn.field = 'otp';
  return columns;
}

/** Returns the number of fields that `columns` fill, or 0 unless they can be a header. */
export function scoreHeader(columns) {
  const fields = new Set(columns.map(({ field }) => field).filter(Boolean));
  const hasSecret = fields.has('password') || fields.has('otp');
  return hasSecret && fields.size > 1 ? fields.size : 0;
}
