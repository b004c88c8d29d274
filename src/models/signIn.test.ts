import { createSignInSchema, extractCode } from './signIn';

const parseAddress = (fields) =>
  createSignInSchema({ allowsInsecureServer: false }).safeParse({
    email: 'user@example.com',
    serverUrl: 'https://sync.example.com',
    ...fields,
  });

it('trims and lower-cases the email address', () => {
  expect(parseAddress({ email: ' User@Example.com ' }).data.email).toBe('user@example.com');
});

it.each([
  ['sync.example.com', 'https://sync.example.com'],
  [' HTTPS://Sync.Example.com:8443/Api/ ', 'https://sync.example.com:8443/Api'],
  ['https://[2001:db8::1]/api', 'https://[2001:db8::1]/api'],
])('reads the server address %j as %s', (serverUrl, expected) => {
  expect(parseAddress({ serverUrl }).data.serverUrl).toBe(expected);
});

it.each([
  [{ email: 'user@example' }, 'invalidEmail'],
  [{ serverUrl: ' ' }, 'missingServer'],
  [{ serverUrl: 'http://sync.example.com' }, 'insecureServer'],
  [{ serverUrl: 'https://sync.example.com@other.example' }, 'invalidServer'],
  [{ serverUrl: 'https://sync.example.com/?a=1' }, 'invalidServer'],
  [{ serverUrl: 'ftp://sync.example.com' }, 'invalidServer'],
])('rejects %j as %s', (fields, issue) => {
  expect(parseAddress(fields).error.issues[0].message).toBe(issue);
});

it.each([
  ['12a', '12'],
  ['123 456', '123456'],
  ['For 10 minutes, your code is 048213.', '048213'],
  ['1234567', '123456'],
])('extracts from %j the code %s', (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});
