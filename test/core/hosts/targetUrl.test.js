// Parsing the address in a code, and comparing it with a stored endpoint.
import { getEndpointChange, parseTargetUrl } from '../../../core/hosts/targetUrl.js';

describe('parseTargetUrl', () => {
  test('rebuilds the URL from the displayed parts', () => {
    expect(parseTargetUrl('HTTPS://WWW.Example.test:8443/a/../auth?x=1#top')).toEqual({
      url: 'https://www.example.test:8443/auth?x=1',
      host: 'www.example.test',
      port: 8443,
      displayHost: 'www.example.test:8443',
      path: '/auth',
      query: '?x=1',
      isSecure: true,
    });
  });

  test('gives an HTTP target its default port', () => {
    expect(parseTargetUrl('http://nas')).toMatchObject({ port: 80, isSecure: false });
  });

  test.each([
    ['https://example.test:443', 'https://example.test/'],
    ['http://example.test:443', 'http://example.test:443/'],
    ['https://example.test./', 'https://example.test./'],
    ['https://MÜHLE.test/ü', 'https://xn--mhle-0ra.test/%C3%BC'],
    ['https://mu\u0308hle.test/', 'https://xn--mhle-0ra.test/'],
    ['https://ｅｘａｍｐｌｅ。test/', 'https://example.test/'],
    ['https://\u0435xample.test/', 'https://xn--xample-2of.test/'],
    ['https://ΟΔΟΣ/', 'https://xn--pxavbq/'],
    ['http://192.168.1.20:8080/', 'http://192.168.1.20:8080/'],
    ['http://[0:0:0:0:0:0:0:1]/', 'http://[::1]/'],
    ['https://other.test#@example.test', 'https://other.test/'],
  ])('normalizes %s', (text, expectedUrl) => {
    expect(parseTargetUrl(text).url).toBe(expectedUrl);
  });

  test.each([
    '',
    'example.test/auth',
    'ftp://example.test/',
    'https:example.test',
    'https:///example.test',
    'https://example.test@other.test/',
    'https://@example.test/',
    'https://example.test＠other.test/',
    'https://other.test／.example.test/',
    'https://example.test\\.other.test/',
    'https://example.test/a\\b',
    'https://exam\tple.test/',
    'https://example.test/a b',
    'https://\u202eexample.test/',
    'https://example.test/\u2066',
    'https://exam\u200bple.test/',
    'https://exam\ufe0fple.test/',
    'https://%65xample.test/',
    'https://example..test/',
    'https://xn--example-.test/',
    'https://xn--a.test/',
    'https://example.test:0/',
    'https://example.test:65536/',
    'https://example.test/%zz',
    'http://2130706433/',
    'http://0x7f.1/',
    'http://010.0.0.1/',
    'http://256.0.0.1/',
    'http://[::1::2]/',
    'http://[example.test]/',
  ])('rejects %j', (text) => {
    expect(parseTargetUrl(text)).toBeNull();
  });
});

describe('getEndpointChange', () => {
  test.each([
    [undefined, 'https://a.test/auth', null],
    ['https://a.test/auth?x=1', 'https://www.a.test:443/auth?x=2', null],
    ['http://a.test/auth', 'https://a.test/auth', null],
    ['https://a.test/auth', 'http://a.test:81/other', 'downgrade'],
    ['https://a.test/auth', 'https://a.test:8443/other', 'port'],
    ['http://a.test/auth', 'https://a.test:8443/auth', 'port'],
    ['https://a.test/auth', 'https://a.test/other', 'path'],
  ])('from %s to %s is %s', (endpointUrl, url, expected) => {
    expect(getEndpointChange(endpointUrl, parseTargetUrl(url))).toBe(expected);
  });
});
