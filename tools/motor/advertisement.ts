import { shortUuid } from '../../src/motor/protocol/uuid';
import type { Peripheral } from '../../src/simulator/peripheral';

const PAYLOAD_BYTES = 31;
const FIELD_HEADER_BYTES = 2;
const FIELD = {
  flags: 0x01,
  services16Bit: 0x03,
  services128Bit: 0x07,
  shortName: 0x08,
  name: 0x09,
  manufacturerData: 0xff,
};
/** Discoverable, and Low Energy only. Without the second, Android tries classic Bluetooth on a laptop's adapter. */
const FLAGS = 0x06;

const field = (type: number, bytes: Uint8Array) => Buffer.from([bytes.length + 1, type, ...bytes]);

/** The service and the firmware tag take 28 of the advertisement's 31 bytes, so the name goes in the scan response. */
export function advertisingData({ serviceUuid, manufacturerData, name }: Peripheral) {
  const service = Buffer.from(shortUuid(serviceUuid).replaceAll('-', ''), 'hex').reverse();
  const nameBytes = Buffer.from(name ?? '');
  const shown = nameBytes.subarray(0, PAYLOAD_BYTES - FIELD_HEADER_BYTES);
  return {
    advertisement: Buffer.concat([
      field(FIELD.flags, Buffer.of(FLAGS)),
      field(service.length === 2 ? FIELD.services16Bit : FIELD.services128Bit, service),
      ...(manufacturerData ? [field(FIELD.manufacturerData, manufacturerData)] : []),
    ]),
    scanResponse: name ? field(shown.length < nameBytes.length ? FIELD.shortName : FIELD.name, shown) : Buffer.alloc(0),
  };
}
