import { parseArgs } from 'node:util';

import type { Noble } from '@stoprocent/noble';

import { createSystemClock } from '../../src/services/clock';
import { openAdapter } from '../bluetooth/adapter';
import { NoblePort } from '../bluetooth/NoblePort';
import { checkMotor, EXIT_CODES } from './checkMotor';
import { list } from './list/list';

const USAGE = `Checks a motor against docs/protocol.md. With no options it only reads. See docs/your-motor.md.

Usage: npm run check-motor -- [options]
  --list                Show what is advertising. With --motor, show that device's values and propose its profile
  --motor <name or id>  Which motor. Needed if several are in range, and with --write or --move
  --write               Also change each setting, and put it back
  --move                Also change each setting, and run the motor for some minutes. Keep the opening clear
  --auto <on or off>    Whether Auto is on now, for a motor that does not report it at rest
  --help`;

async function main(): Promise<number> {
  const { values } = parseArgs({
    options: {
      list: { type: 'boolean' },
      motor: { type: 'string' },
      write: { type: 'boolean' },
      move: { type: 'boolean' },
      auto: { type: 'string' },
      help: { type: 'boolean' },
    },
  });
  if (values.help) {
    console.log(USAGE);
    return EXIT_CODES.passed;
  }
  const may = values.move ? 'move' : values.write ? 'write' : 'read';
  if (![undefined, 'on', 'off'].includes(values.auto)) throw new Error('--auto takes on or off.');
  if (values.list && may !== 'read') throw new Error(`--list writes nothing, so it does not go with --${may}.`);
  // The only motor heard can be a neighbour's, while the one that is meant is connected to a phone.
  if (may !== 'read' && !values.motor) throw new Error(`--${may} needs --motor <name or id>. --list shows both.`);

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- loading can throw, which openAdapter explains
  const noble = await openAdapter(() => require('@stoprocent/noble') as Noble);

  // These come after noble's own listener, which exits at once if it is the last. They stay for later signals too:
  // npm passes Ctrl+C on a second time, and that must not cut the restoring short.
  const ending = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP', 'SIGQUIT', 'SIGTSTP']) process.on(signal, () => ending.abort());
  for (const output of [process.stdout, process.stderr]) output.on('error', () => ending.abort());
  process.on('uncaughtException', (error) => {
    if (!ending.signal.aborted) console.error(error);
    ending.abort();
  });

  const clock = createSystemClock();
  const surroundings = { port: new NoblePort(noble, clock), clock, signal: ending.signal, print: console.log };
  if (values.list) return list(surroundings, values.motor);
  const autoIsOn = values.auto === undefined ? undefined : values.auto === 'on';
  return (await checkMotor({ ...surroundings, motor: values.motor, may, autoIsOn })).exitCode;
}

void main()
  .catch((error: Error) => {
    console.error(error.message);
    return EXIT_CODES.incomplete;
  })
  // noble keeps the process alive, and exiting at once could cut off output that is still going into a pipe.
  .then((exitCode) => process.stdout.write('', () => process.exit(exitCode)));
