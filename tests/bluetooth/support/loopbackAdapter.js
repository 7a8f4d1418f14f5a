/** Loaded into a tool's process ahead of the tool. Its adapter is then a virtual controller on a loopback port. */
const Module = require('node:module');
const { connect } = require('node:net');
const { createInterface } = require('node:readline');

const { hciDriver } = require('./hciDriver');

const driver = hciDriver((_parameters, deliver) => {
  if (process.env.ADAPTER_ERROR) throw new Error(process.env.ADAPTER_ERROR);
  const socket = connect({ host: '127.0.0.1', port: Number(process.env.CONTROLLER_PORT), noDelay: true });
  createInterface(socket).on('line', (line) => deliver(Buffer.from(line, 'hex')));
  // A tool must not outlive its test.
  socket.on('close', () => process.exit(1));
  return { write: (packet) => socket.write(`${packet.toString('hex')}\n`), unplug: () => socket.end() };
});

const load = Module._load;
Module._load = (name, ...rest) => (name === '@stoprocent/bluetooth-hci-socket' ? driver : load(name, ...rest));
