// Which hosts are reported as imitations of a saved one.
import { findImitatedHost } from '../../core/hosts/lookalike.js';
import { parseTargetUrl } from '../../core/hosts/targetUrl.js';

const ACCOUNTS = [
  { host: 'Example' },
  { host: 'example.test', otherHosts: ['partner.test'] },
  { host: 'x.test' },
  { host: 'nas.home.test:8443' },
];

const findForHost = (host) => findImitatedHost(ACCOUNTS, parseTargetUrl(`https://${host}/auth`));

test.each([
  'examp1e.test',
  'exarnple.test',
  'ехаmрlе.test',
  'exämple.test',
  'exampel.test',
  'exmple.test',
  'www.examples.test',
  'example.test.evil.test',
  'example-test.evil.test',
  'login-example.test',
])('%s imitates example.test', (host) => {
  expect(findForHost(host)).toBe('example.test');
});

test('otherHosts are compared too', () => {
  expect(findForHost('partnor.test')).toBe('partner.test');
});

test.each(['unrelated.test', 'login.example.test', 't.test', 'nas.home.test:9443'])(
  '%s imitates nothing',
  (host) => {
    expect(findForHost(host)).toBeUndefined();
  },
);
