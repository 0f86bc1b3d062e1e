import type { NetworkInterfaceInfo } from 'node:os';

import { LOOPBACK_HOST } from './listen';

const VIRTUAL_INTERFACE_PATTERN = /^(br-|bridge|docker|tailscale|tap|tun|utun|veth|virbr|vmnet)/i;

type InterfaceAddress = Pick<NetworkInterfaceInfo, 'address' | 'family' | 'internal'>;

/** Returns the IPv4 address at which a phone on the same network reaches this computer. */
export function selectNetworkAddress(interfaces: NodeJS.Dict<InterfaceAddress[]>): string {
  const networkAddress = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return networkAddress?.address ?? LOOPBACK_HOST;
}
