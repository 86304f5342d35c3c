import { expect, it, jest } from '@jest/globals';
import { checkApiUrl } from '../../../release/checkApiUrl';

function originOfBuild(apiUrl) {
  jest.resetModules();
  jest.doMock('@/constants/build', () => ({ build: { apiUrl } }));
  return jest.requireActual('../serverOrigin').serverOrigin;
}

it.each([
  ['https://app.example.org', 'https://app.example.org'],
  [' HTTPS://App.Example.org:443/ ', 'https://app.example.org'],
  ['https://app.example.org:8443/api/v1/', 'https://app.example.org:8443'],
])('a release is built with %j, and calls %s', (address, origin) => {
  checkApiUrl(address);
  expect(originOfBuild(address)).toBe(origin);
});

it.each([
  [undefined, 'is not set'],
  ['app.example.org', 'is not a web address'],
  ['http://app.example.org', 'does not start with https://'],
  ['https://localhost:3000', 'names the phone itself'],
  ['https://127.0.0.1', 'names the phone itself'],
  ['https://[::1]', 'names the phone itself'],
  ['https://example.org/youth', 'has a path'],
  ['https://app.example.org/?key=1', 'has a path'],
  ['https://user:secret@app.example.org', 'has a path'],
])('a release is refused with %j', (address, why) => {
  expect(() => checkApiUrl(address)).toThrow(`API_URL ${why}`);
});
