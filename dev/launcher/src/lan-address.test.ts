import { expect, it } from 'vitest';
import { findLanAddress } from './lan-address.ts';

function buildInterface(address, internal = false) {
  return [{ address, family: 'IPv4', internal }];
}

it.each(['docker0', 'utun3', 'vEthernet (WSL)'])('prefers Wi-Fi to %s', (virtualName) => {
  const interfaces = { [virtualName]: buildInterface('172.17.0.1'), 'Wi-Fi': buildInterface('192.168.1.7') };

  expect(findLanAddress(interfaces)).toBe('192.168.1.7');
});

it('finds no address on a computer that is on no network', () => {
  expect(findLanAddress({ lo: buildInterface('127.0.0.1', true) })).toBeUndefined();
});
