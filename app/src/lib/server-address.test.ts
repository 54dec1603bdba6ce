import { serverAddressProblem } from './server-address';

test.each([
  ['https://staff.example.com', null],
  ['http://127.0.0.1:8080', null],
  ['http://localhost:8080/', null],
  ['http://[::1]:8080', null],
  ['http://192.168.1.4:8080', 'insecure'],
  ['HTTP://staff.example.com', 'insecure'],
  ['http://127.0.0.1.example.com', 'insecure'],
  ['http://localhost:80@example.com', 'missing'],
  ['staff.example.com', 'missing'],
  ['', 'missing'],
])('a release build judges %j as %s', (url, problem) => {
  expect(serverAddressProblem(url, false)).toBe(problem);
});

test('a development build may use plain HTTP on the local network', () => {
  expect(serverAddressProblem('http://192.168.1.4:8080', true)).toBeNull();
});
