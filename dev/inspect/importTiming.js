// A Hermes entry that times the importers on generated files. docs/importing.md has the command.
import { identifyFile } from '../../core/importers/index.js';

const SECRET = 'JBSWY3DPEHPK3PXP';

function createItems(count) {
  return Array.from({ length: count }, (_, index) => ({
    name: `Site${index}`,
    login: {
      uris: [{ uri: `https://www.site${index}.example/login` }],
      username: `user${index}@example.com`,
      password: `pä,ssword!${index}`,
      totp: SECRET,
    },
  }));
}

const FILE_BUILDERS = {
  csv: (items) =>
    ['name,url,username,password']
      .concat(
        items.map(
          ({ name, login }) => `${name},${login.uris[0].uri},${login.username},"${login.password}"`,
        ),
      )
      .join('\r\n'),
  otpauth: (items) =>
    items
      .map(({ name, login }) => `otpauth://totp/${name}:${login.username}?secret=${SECRET}`)
      .join('\n'),
  bitwarden: (items) => JSON.stringify({ encrypted: false, items }, null, 2),
};

async function printTiming(name, count) {
  const bytes = new TextEncoder().encode(FILE_BUILDERS[name](createItems(count)));
  const startTime = Date.now();
  const source = identifyFile(bytes);
  const identifiedTime = Date.now();
  await source.readAccounts();
  console.log(
    `${name} × ${count}, ${bytes.length} bytes: identify ${identifiedTime - startTime} ms, read ${Date.now() - identifiedTime} ms`,
  );
}

async function printTimings() {
  for (const name of Object.keys(FILE_BUILDERS)) {
    await printTiming(name, 5000);
    await printTiming(name, 10_000);
  }
}

printTimings();
