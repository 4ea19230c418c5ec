// Normalizing and matching saved hosts. The expectations in codes.json are model-labelled.
import { getHostKey, matchesTarget, normalizeHostInput } from '../../../core/hosts/savedHost.js';
import { parseTargetUrl } from '../../../core/hosts/targetUrl.js';
import cases from '../../fixtures/codes.json';

describe('matchesTarget', () => {
  test.each(cases.filter(({ kind }) => kind === 'host'))('$id', ({ input, expected }) => {
    expect(matchesTarget({ host: input.saved }, parseTargetUrl(input.url))).toBe(expected.match);
  });

  test.each([
    ['Example.TEST.', 'https://www.example.test/', true],
    ['www.example.test', 'https://example.test.:8443/', true],
    ['example.test:443', 'https://example.test/', true],
    ['example.test:443', 'http://example.test/', false],
    ['example.test', 'https://example.test.other.test/', false],
    ['login.example.test', 'https://example.test/', false],
    ['example.test', 'https://\u0435xample.test/', false],
    ['https://example.test@other.test/', 'https://example.test/', false],
    ['jane@example.test', 'https://example.test/', false],
    ['androidapp://example.test', 'https://example.test/', false],
    ['GitHub', 'https://github/', false],
    ['demo', 'https://demo/', false],
    ['localhost', 'http://localhost:4000/', true],
    ['192.168.1.20', 'http://192.168.1.20/', true],
    ['[0::1]:8080', 'http://[::1]:8080/', true],
    ['nas:8443', 'https://nas:8443/', true],
    ['http://NAS/', 'http://nas/auth', true],
    ['http://app/', 'https://www.app/', false],
  ])('typed %s against %s is %s', (text, url, expected) => {
    expect(matchesTarget(normalizeHostInput(text), parseTargetUrl(url))).toBe(expected);
  });

  test('matches any of otherHosts', () => {
    const account = { host: 'Example', otherHosts: ['a.test', 'WWW.b.test'] };
    expect(matchesTarget(account, parseTargetUrl('https://b.test/'))).toBe(true);
  });

  test('ignores a loginUrl on another host', () => {
    const account = { host: 'a.test', loginUrl: 'https://b.test/' };
    expect(matchesTarget(account, parseTargetUrl('https://b.test/'))).toBe(false);
  });
});

describe('normalizeHostInput', () => {
  test.each([
    [' Example.test ', 'example.test', null],
    ['https://Example.test:443/login', 'example.test', 'https://Example.test:443/login'],
    ['a.test/in?next=https://b.test', 'a.test', 'https://a.test/in?next=https://b.test'],
    ['mühle.test', 'xn--mhle-0ra.test', null],
    ['Air Canada', 'Air Canada', null],
    ['AC/DC', 'AC/DC', null],
    ['androidapp://com.example', '', null],
    ['https://', '', null],
    ['', '', null],
  ])('reads %j', (text, host, loginUrl) => {
    expect(normalizeHostInput(text)).toEqual({ host, loginUrl });
  });
});

describe('getHostKey', () => {
  test.each([
    ['https://WWW.example.test./login', 'example.test'],
    ['mühle.test', 'xn--mhle-0ra.test'],
    ['GitHub', 'github'],
  ])('is equal for %s and %s', (first, second) => {
    expect(getHostKey(first)).toBe(getHostKey(second));
  });

  test.each([
    ['example.test:8443', 'example.test'],
    ['login.example.test', 'example.test'],
    ['GitHub', 'GitLab'],
  ])('differs for %s and %s', (first, second) => {
    expect(getHostKey(first)).not.toBe(getHostKey(second));
  });
});
