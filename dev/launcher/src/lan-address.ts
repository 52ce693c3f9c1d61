import { networkInterfaces } from 'node:os';

// Containers, virtual machines and VPNs, as Linux, macOS and Windows name them.
const VIRTUAL_INTERFACE_PATTERN =
  /^(docker|br-|bridge|veth|virbr|vmnet|vmware|vbox|virtualbox|u?tun|tap|wg|tailscale)/i;

/** Returns the IPv4 address at which a phone on the same network most likely reaches this computer. */
export function findLanAddress(interfaces = networkInterfaces()): string | undefined {
  const candidates = Object.entries(interfaces)
    .flatMap(([name, addresses = []]) => addresses.map((address) => ({ name, ...address })))
    .filter(
      ({ family, internal, address }) => family === 'IPv4' && !internal && !address.startsWith('169.254.'),
    );
  return (candidates.find(({ name }) => !VIRTUAL_INTERFACE_PATTERN.test(name)) ?? candidates[0])?.address;
}
