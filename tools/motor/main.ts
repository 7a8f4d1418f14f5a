import { parseArgs } from 'node:util';

import type { Bleno } from '@stoprocent/bleno';
import moment from 'moment';

import { demoControlsFor } from '../../src/demo/demoControls';
import { createSystemClock } from '../../src/services/clock';
import { DIALECTS } from '../../src/simulator/dialect';
import type { SimulatedMotor } from '../../src/simulator/SimulatedMotor';
import { createSite } from '../../src/simulator/site';
import { openAdapter, usesRawHci } from '../bluetooth/adapter';
import { printable } from '../printable';
import { BlenoMotor } from './BlenoMotor';
import { keyMenu, pressKey } from './keyboard';

const USAGE = `Turns this computer into a simulated motor that a phone can find and drive.

Usage: npm run motor -- [options]
  --motor <name>     Roof vent (the default), Coop door (has a tight spot) or Skylight (lacks two settings)
  --firmware <kind>  ${Object.keys(DIALECTS).join(', ')}. The first is the default
  --help`;

const CTRL_C = '\u0003';

const log = (text: string) => console.log(`${moment().format('HH:mm:ss.SSS')}  ${printable(text)}`);

function describe({ controller }: SimulatedMotor): string {
  const { state, drive, autoMode, settings } = controller;
  return `State: ${state} at ${Math.round(drive.positionPct)} %, Auto ${autoMode ? 'on' : 'off'}, ${JSON.stringify(settings)}`;
}

function takeKeys(motor: SimulatedMotor, radio: BlenoMotor): void {
  const controls = () => demoControlsFor(radio, motor);
  const showMenu = () =>
    console.log(`\n${keyMenu(controls())}\n\n  =  Show the motor's state\n  ?  Show these keys\n  Ctrl+C  Quit\n`);
  const onKey = (key: string) => {
    // In raw mode the terminal sends Ctrl+C as a key.
    if (key === CTRL_C) process.emit('SIGINT');
    else if (key === '?') showMenu();
    else if (key === '=') log(describe(motor));
    else {
      const done = pressKey(controls(), key);
      if (done) log(done);
      radio.updateAdvertising();
    }
  };
  showMenu();
  if (process.stdin.isTTY) process.stdin.setRawMode(true);
  // An arrow key comes as an escape sequence whose letters are not meant as keys.
  process.stdin
    .setEncoding('utf8')
    .on('data', (typed: string) => typed.startsWith('\u001b') || [...typed].forEach(onKey));
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      motor: { type: 'string', default: 'Roof vent' },
      firmware: { type: 'string', default: 'recommended' },
      help: { type: 'boolean' },
    },
  });
  if (values.help) return console.log(USAGE);

  const dialect = new Map(Object.entries(DIALECTS)).get(values.firmware);
  if (!dialect) throw new Error(`There is no firmware called "${values.firmware}".\n\n${USAGE}`);
  const clock = createSystemClock();
  const { motors } = createSite(clock, { dialect });
  const motor = motors.find(({ name }) => name.toLowerCase() === values.motor.toLowerCase());
  if (!motor) throw new Error(`There is no motor called "${values.motor}".\n\n${USAGE}`);

  // Phones remember the name that they read after connecting, which would otherwise be this computer's.
  process.env.BLENO_DEVICE_NAME = motor.name;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- loading can throw, which openAdapter explains
  const bleno = await openAdapter(() => require('@stoprocent/bleno') as Bleno);
  const radio = new BlenoMotor(bleno, motor, clock, usesRawHci());
  radio.events.on(log);
  motor.heard.on(({ channel, message }) => log(`${channel} <- ${JSON.stringify(message)}`));
  // As the process exits, bleno stops advertising and disconnects.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));
  takeKeys(motor, radio);
  await radio.start();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
