import * as fc from 'fast-check';

import { CHARACTERISTICS } from '../../src/motor/profile';
import { decode } from '../../src/motor/protocol/codec';
import { MAX_MESSAGE_BYTES, MessageAssembler, packetBytes, toPackets } from '../../src/motor/protocol/framing';
import { seededRandom } from '../../src/simulator/random';
import { bytes, textOf } from '../support/rig';

const STATUS = '{"st":"opening","pos":42,"auto":false,"mA":1830,"in":[0,1]}';
/** The soak asks for a million. */
const PACKETS = Number(process.env.PACKETS ?? 50_000);
const SEEDED = { seed: 7, numRuns: 1000 };

/** What a reader makes of the packets: each message's object, or "damaged". */
function read(packets) {
  const reader = new MessageAssembler();
  return packets
    .flatMap((packet) => reader.push(typeof packet === 'string' ? bytes(packet) : packet))
    .map(({ json }) => json ?? 'damaged');
}

function split(data, sizes) {
  const packets = [];
  for (let start = 0, turn = 0; start < data.length; turn++) {
    packets.push(data.subarray(start, (start += sizes[turn % sizes.length])));
  }
  return packets;
}

describe('sending', () => {
  test('Stop is these bytes, in one packet of the smallest size even after a failure', () => {
    const stop = [0x7b, 0x22, 0x63, 0x6d, 0x64, 0x22, 0x3a, 0x22, 0x73, 0x74, 0x6f, 0x70, 0x22, 0x7d, 0x0a];
    expect(toPackets('{"cmd":"stop"}', 23)).toEqual([Uint8Array.from(stop)]);
    expect(toPackets('{"cmd":"stop"}', 23, true)).toEqual([Uint8Array.from([0x0a, ...stop])]);
  });

  test('a long message is cut at 20 bytes by default and at 512 at most', () => {
    expect(toPackets('{"cmd":"ackFault","code":12}', 23).map(textOf)).toEqual(['{"cmd":"ackFault","c', 'ode":12}\n']);
    expect([23, 185, 515, 517].map(packetBytes)).toEqual([20, 182, 512, 512]);
  });

  test('packets fit, add up to the line, and never leave the newline alone', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 300 }), fc.integer({ min: 23, max: 517 }), (name, mtu) => {
        const json = JSON.stringify({ name });
        const packets = toPackets(json, mtu);
        expect(packets.every(({ length }) => length <= Math.min(mtu - 3, 512))).toBe(true);
        expect(textOf(Uint8Array.from(packets.flatMap((packet) => [...packet])))).toBe(`${json}\n`);
        expect(packets.at(-1).length).toBeGreaterThan(1);
      }),
      SEEDED,
    );
  });
});

describe('receiving', () => {
  const OK = { ok: true };
  test.each([
    ['a short message with no newline', ['{"ok":true}'], [OK]],
    ['several lines in a packet, with blanks and returns', ['\n{"ok":true}\r\n\r\n{"ok":true}'], [OK, OK]],
    ['a newline that comes alone', ['{"ok":', 'true}', '\n', '{"ok":true}'], [OK, OK]],
    [
      'three packets of 20 bytes',
      ['{"st":"opening","pos', '":42,"auto":false,"m', 'A":1830,"in":[0,1]}\n'],
      [JSON.parse(STATUS)],
    ],
    [
      'a split inside a character',
      [Uint8Array.of(...bytes('{"n":"'), 0xc3), Uint8Array.of(0xa9, ...bytes('"}\n'))],
      [{ n: 'é' }],
    ],
    ['a nested object that fills a packet', ['{"faults":[', '{"code":12}', ']}\n'], [{ faults: [{ code: 12 }] }]],
    ['a byte that is not UTF-8', [Uint8Array.of(...bytes('{"n":"'), 0xff, ...bytes('"}\n'))], [{ n: '\ufffd' }]],
    ['JSON that is neither object nor list', ['42\n', 'null\n'], ['damaged', 'damaged']],
    ['a bare list', ['[]', '[{"code":12},', '{"code":10}]\n'], [[], [{ code: 12 }, { code: 10 }]]],
    ['a torn list, then an empty one', ['[{"code":12,"rais', '[]'], ['damaged', []]],
    ['a NUL after each message', ['{"ok":true}\0', '{"ok":true}\0{"ok":true}\0', '{"ok":true}\n\0'], [OK, OK, OK, OK]],
    ['a NUL that comes alone', ['{"ok":true}', '\0', '{"ok":true}'], [OK, OK]],
    ['a NUL after each packet', ['{"ok":\0', 'true}\0'], [OK]],
    ['a packet padded with NULs', ['{"ok":true}'.padEnd(20, '\0')], [OK]],
    [
      'a packet padded with erased flash',
      [Uint8Array.of(...bytes('{"ok":true}'), 255, 255, 255), '{"ok":true}'],
      [OK, OK],
    ],
    ['the rest of an older message after the NUL', ['{"ok":true}\0,"err":"BUSY"}\0', '{"ok":true}\0'], [OK, OK]],
    ['other marks around it', ['\ufeff{"ok":true}', '\x02{"ok":true}\x03', '{"ok":true};\r'], [OK, OK, OK]],
    ['a stream of near misses with no newline', ['{"a":b}', '{"a":c}', '{"ok":true}'], ['damaged', 'damaged', OK]],
    ['a word spliced by a lost packet', ['{"pos":4', 'lse,"mA":0}\n'], ['damaged']],
    ['a torn message, then a bare one', ['{"ok":fal', '{"ok":true}'], ['damaged', OK]],
  ])('%s', (_, packets, expected) => expect(read(packets)).toEqual(expected));

  describe('JSON printed over several lines', () => {
    const FAULTS = [{ code: 12, acknowledged: false }, { code: 10 }];
    const MESSAGES = [JSON.parse(STATUS), { faults: FAULTS }, FAULTS, { faults: [] }, OK];
    const PRINTERS = {
      tabs: (json) => JSON.stringify(json, null, '\t'),
      'four spaces and returns': (json) => JSON.stringify(json, null, 4).replaceAll('\n', '\r\n'),
      'lists kept on one line': (json) =>
        JSON.stringify(json, null, '\t').replace(/\[\s+|\s+\]|,\s+(?=[{\d])/g, (it) => it.trim()),
    };

    test.each(Object.keys(PRINTERS))('with %s is read whole or in packets of any size', (style) => {
      const texts = MESSAGES.map(PRINTERS[style]);
      expect(read(texts)).toEqual(MESSAGES);
      for (let size = 1; size <= 182; size++) {
        expect(read(texts.flatMap((text) => split(bytes(`${text}\n`), [size])))).toEqual(MESSAGES);
      }
    });

    test('costs at most the next message when its end is lost', () => {
      const text = PRINTERS.tabs(JSON.parse(STATUS));
      for (let cut = 1; cut < text.length; cut++) {
        const found = read([text.slice(0, cut), text, PRINTERS.tabs(OK)]);
        expect([found[0], found.at(-1)]).toEqual(['damaged', OK]);
      }
    });
  });

  test('16 KiB is allowed, and a byte more is dropped once', () => {
    const sized = (length) => split(bytes(`{"x":"${'a'.repeat(length - 8)}"}\n`), [182]);
    expect(read(sized(MAX_MESSAGE_BYTES))[0].x).toHaveLength(MAX_MESSAGE_BYTES - 8);
    expect(read([...sized(MAX_MESSAGE_BYTES + 1), '{"ok":true}'])).toEqual(['damaged', OK]);
    expect(read([...sized(5 * MAX_MESSAGE_BYTES).slice(0, -1), '{"ok":true}'])).toEqual(['damaged', OK]);
  });

  const payloads = fc.jsonValue({
    maxDepth: 2,
    stringUnit: fc.constantFrom('{', '}', '"', ':', ',', 'a', 'é', '😀', '\n'),
  });
  const sizes = fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1, maxLength: 8 });

  test('any split of any lines gives those messages and no others', () => {
    fc.assert(
      fc.property(fc.array(payloads, { maxLength: 6 }), sizes, (values, cuts) => {
        const lines = values.map((value) => JSON.stringify({ value }));
        expect(read(split(bytes(lines.map((line) => `${line}\n`).join('')), cuts))).toEqual(
          lines.map((it) => JSON.parse(it)),
        );
      }),
      SEEDED,
    );
  });

  test('a damaged message is counted and costs at most the next, with or without newlines', () => {
    const later = fc.array(fc.record({ value: payloads, bare: fc.boolean() }), { minLength: 3, maxLength: 5 });
    const damage = fc.oneof(
      fc.integer({ min: 1, max: STATUS.length - 1 }).map((cut) => STATUS.slice(0, cut)),
      fc.integer({ min: 1, max: STATUS.length - 1 }).map((cut) => `${STATUS.slice(cut)}\n`),
    );
    fc.assert(
      fc.property(damage, later, fc.constantFrom(20, 182), (broken, messages, size) => {
        const lines = messages.map(({ value }, n) => JSON.stringify({ n, value }));
        const packets = lines.flatMap((line, n) =>
          split(bytes(messages[n].bare && bytes(line).length <= size ? line : `${line}\n`), [size]),
        );
        const [first, ...frames] = read([...split(bytes(broken), [size]), ...packets]);
        expect(first).toBe('damaged');
        expect(frames.filter(({ n }) => n !== 0)).toEqual(lines.slice(1).map((line) => JSON.parse(line)));
      }),
      SEEDED,
    );
  });

  test('random and mutated packets raise nothing and overfill nothing', () => {
    const { next } = seededRandom(Number(process.env.SEED ?? 1));
    const below = (limit) => Math.floor(next() * limit);
    const readers = Object.keys(CHARACTERISTICS).map((channel) => ({ channel, reader: new MessageAssembler() }));
    const samples = [
      STATUS,
      '{"ok":false,"err":"LOW_BATT"}',
      '{"ambientTempC":23.4,"setpointC":24,"hysteresisC":2,"batteryPct":87,"charging":"charging"}',
      '{"faults":[{"code":12,"raisedAt":"2027-01-06T10:00:00+01:00","acknowledged":false}]}',
      '{"name":"Roof vent","deviceClock":"2027-01-06T10:00:00+01:00","travelTimeS":30}',
    ].map((line) => bytes(`${line}\n`));
    const seen = { report: 0, reply: 0, damaged: 0, fullest: 0 };

    for (let count = 0; count < PACKETS; count++) {
      // Stretches of junk with no newline are what fill a buffer.
      const flooding = count % 50_000 < 1000;
      let packet;
      if (flooding || next() < 0.3) {
        packet = new Uint8Array(below(flooding ? 512 : 40)).map(() => (flooding ? 32 + below(224) : below(256)));
        if (count % 50_000 < 50) packet = Uint8Array.of(...bytes('{"a'), ...packet.subarray(3));
      } else {
        packet = samples[below(samples.length)].slice(
          next() < 0.7 ? 0 : below(30),
          next() < 0.7 ? undefined : below(60),
        );
        for (let edits = below(3); edits > 0; edits--) packet[below(packet.length)] = below(128);
      }
      const { channel, reader } = readers[below(readers.length)];
      reader.push(packet).forEach(({ kind, json }) => seen[kind === 'json' ? decode(channel, json).kind : kind]++);
      seen.fullest = Math.max(seen.fullest, reader.bufferedBytes);
    }
    expect(seen.fullest).toBeLessThanOrEqual(MAX_MESSAGE_BYTES);
    expect(seen.fullest).toBeGreaterThan(MAX_MESSAGE_BYTES - 512);
    expect(Math.min(seen.report + seen.reply, seen.damaged)).toBeGreaterThan(PACKETS / 20);
  }, 600_000);
});
