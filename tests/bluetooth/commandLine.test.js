/**
 * The two tools as processes, on the real clock. Most of their time is spent waiting, so the tests run side by side,
 * each with a virtual controller of its own. Nothing here depends on how quickly they run.
 */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { createSystemClock } from '../../src/services/clock';
import { adviceFor } from '../../tools/bluetooth/adapter';
import { VirtualController } from './support/VirtualController';

const ROOT = path.join(__dirname, '..', '..');

const cleanUps = [];

afterAll(() => cleanUps.forEach((cleanUp) => cleanUp()));

/** @returns a function that starts a tool. The tools that it starts hear each other, and no others */
async function openRadio() {
  const controller = new VirtualController(createSystemClock());
  const server = createServer({ noDelay: true }, (socket) => {
    const plug = controller.plugIn((packet) => socket.write(`${packet.toString('hex')}\n`));
    createInterface(socket)
      .on('line', (line) => plug.write(Buffer.from(line, 'hex')))
      .on('error', () => {});
    socket.on('close', plug.unplug);
  });
  cleanUps.push(
    () => controller.close(),
    () => server.close(),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (tool, args, env) => startTool(tool, args, { CONTROLLER_PORT: server.address().port, ...env });
}

function startTool(tool, args, env) {
  const preloads = ['tsx/cjs', './tests/bluetooth/support/loopbackAdapter.js'].flatMap((file) => ['--require', file]);
  const child = spawn(process.execPath, [...preloads, `tools/${tool}/main.ts`, ...args], {
    cwd: ROOT,
    env: { ...process.env, BLUETOOTH_HCI_SOCKET_UART_PORT: 'virtual', ...env },
  });
  cleanUps.push(() => child.kill('SIGKILL'));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding('utf8').on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));

  /** Waits for a pattern in what is printed from now on. */
  async function prints(pattern) {
    const from = output.length;
    const failed = ended.then(() => Promise.reject(new Error(`Ended before printing ${pattern}:\n${output}`)));
    failed.catch(() => {});
    while (!pattern.test(output.slice(from))) await Promise.race([once(child.stdout, 'data'), failed]);
    return output.slice(from).match(pattern)[0];
  }
  const press = (key, pattern) => child.stdin.write(key) && prints(pattern);
  return { child, ended, prints, press };
}

// Windows has no signals that one process can send to another.
const testWithSignals = process.platform === 'win32' ? test.skip : test.concurrent;

testWithSignals('Ctrl+C, even twice, puts the settings back', async () => {
  const start = await openRadio();
  const motor = start('motor', ['--motor', 'skylight']);
  await motor.prints(/Advertising as "Skylight"/);
  const settingsBefore = await motor.press('=', /Auto .*\n/);

  const check = start('check', ['--move', '--motor', 'Skylight']);
  await Promise.race([
    motor.prints(/config <- \{"name":"M"\}/),
    check.ended.then(({ output }) => Promise.reject(new Error(`The check ended before writing:\n${output}`))),
  ]);
  const restoring = check.prints(/Restoring the motor/);
  check.child.kill('SIGINT');
  await restoring;
  check.child.kill('SIGINT');

  const { exitCode, output } = await check.ended;
  expect(output).toContain('The check did not finish: interrupted.');
  expect(exitCode).not.toBe(0);
  expect(await motor.press('=', /State: .*\n/)).toContain(settingsBefore);
});

test.concurrent(
  'a fault raised from the keyboard reaches the check, and a departure from our assumptions exits with 2',
  async () => {
    const start = await openRadio();
    const motor = start('motor', ['--firmware', 'minimalReadable']);
    const [menuLine] = (await motor.prints(/\w {2}Raise fault 12[^]*Advertising as/)).split('\n');
    await motor.press(menuLine[0], /Raise fault 12/);

    const { exitCode, output } = await start('check', []).ended;
    expect(output).toMatch(/^ok +assumed +fault-fields/m);
    expect(output).toContain('Differs only from an assumption of ours: report-on-subscription.');
    expect(output).toContain('Nothing was written to the motor.');
    expect(exitCode).toBe(2);
  },
);

test.concurrent('--list shows a motor and exits with 0', async () => {
  const start = await openRadio();
  await start('motor', []).prints(/Advertising as/);
  const { exitCode, output } = await start('check', ['--list', '--motor', 'Roof vent']).ended;
  expect(output).toContain('"travelTimeS":');
  expect(exitCode).toBe(0);
});

test.concurrent.each(['motor', 'check'])('the %s tool explains an adapter that cannot be opened', async (tool) => {
  const start = await openRadio();
  const { exitCode, output } = await start(tool, [], { ADAPTER_ERROR: 'No such device' }).ended;
  expect(output).toContain('No Bluetooth controller answers on virtual.');
  expect(exitCode).not.toBe(0);
});

test.concurrent.each([
  [['--move'], '--move needs --motor'],
  [['--list', '--write', '--motor', 'Skylight'], '--list writes nothing'],
])('%j is refused', async (args, why) => {
  const start = await openRadio();
  const { exitCode, output } = await start('check', args).ended;
  expect(output).toContain(why);
  expect(exitCode).toBe(3);
});

test.each([
  ['unauthorized', 'linux', 'setcap cap_net_raw'],
  ['unauthorized', 'darwin', 'Privacy & Security'],
  ['poweredOff', 'linux', 'hciconfig hci0 up'],
  ['unsupported', 'linux', 'plug in a USB adapter'],
  ['unknown', 'win32', 'plug in a USB adapter'],
])('an adapter that is %s on %s gets the advice "%s"', (state, platform, advice) => {
  expect(adviceFor(state, platform).join('\n')).toContain(advice);
});
