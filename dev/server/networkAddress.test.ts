import { selectNetworkAddress } from './networkAddress';

const loopback = [{ address: '127.0.0.1', family: 'IPv4' as const, internal: true }];
const container = [{ address: '172.17.0.1', family: 'IPv4' as const, internal: false }];
const wireless = [
  { address: 'fe80::1', family: 'IPv6' as const, internal: false },
  { address: '192.168.1.20', family: 'IPv4' as const, internal: false },
];

test('selects the IPv4 address of a physical interface', () => {
  const interfaces = { lo: loopback, docker0: container, wlan0: wireless };

  expect(selectNetworkAddress(interfaces)).toBe('192.168.1.20');
});

test('falls back to loopback without a network', () => {
  expect(selectNetworkAddress({ lo: loopback, docker0: container })).toBe('127.0.0.1');
});
