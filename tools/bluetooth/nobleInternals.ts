/**
 * On Linux and with a serial dongle, noble keeps Bluetooth errors to itself: a refused write never settles, a refused
 * read gives an empty value, and a failed pairing leaves both waiting for ever. This file listens to its packets to
 * learn of them. It is the only one that reaches into noble, whose minor version is pinned for that reason.
 */
import type { EventEmitter } from 'node:events';

import type { Noble } from '@stoprocent/noble';

interface NobleAtt {
  _mtu: number;
  _aclStream: EventEmitter;
}

const CHANNEL = { att: 4, pairing: 6 };
const ATT = { error: 0x01, read: 0x0a, write: 0x12 };
/** Insufficient authentication, authorisation, key size and encryption. */
const NEEDS_PAIRING = [0x05, 0x08, 0x0c, 0x0f];

/** Undefined on macOS and Windows, whose own stacks report errors. */
const attOf = (noble: Noble, id: string) =>
  (noble as unknown as { _bindings: { _gatts?: Record<string, NobleAtt> } })._bindings._gatts?.[id];

interface AttListener {
  /** The motor answered a read or a write with an error that has nothing to do with pairing. */
  refused(): void;
  /** noble has begun to pair, by Just Works, and will then repeat the request. */
  pairing(): void;
  paired(): void;
  /** The pairing failed, or was not enough for the motor. */
  pairingFailed(): void;
}

export function listenForErrors(noble: Noble, id: string, listener: AttListener): void {
  const stream = attOf(noble, id)?._aclStream;
  let isEncrypted = false;
  // Ahead of noble's own listener, which would first resolve a refused read.
  stream?.prependListener('data', (channel: number, packet: Buffer) => {
    const [opcode, request, , , code = 0] = packet;
    if (channel === CHANNEL.pairing && !isEncrypted) listener.pairing();
    if (channel !== CHANNEL.att || opcode !== ATT.error) return;
    if (NEEDS_PAIRING.includes(code)) return isEncrypted ? listener.pairingFailed() : listener.pairing();
    if (request === ATT.read || request === ATT.write) listener.refused();
  });
  stream?.on('encryptFail', () => listener.pairingFailed());
  stream?.on('encrypt', (isOn: boolean) => {
    isEncrypted = Boolean(isOn);
    if (isEncrypted) listener.paired();
  });
}

/** noble takes the motor's own limit for the agreed MTU, even when it asked for less. @returns the true one */
export function correctMtu(noble: Noble, id: string, askedFor: number): number | undefined {
  const att = attOf(noble, id);
  if (att) att._mtu = Math.min(att._mtu, askedFor);
  return att?._mtu;
}
