/** Ways to make a simulated motor depart from the protocol. Each gives a function that plants one in a motor. */
import { CHARACTERISTICS } from '../../../src/motor/profile';

const uuidOf = (channel) => CHARACTERISTICS[channel].uuid;
const textOf = (packets) => Buffer.concat(packets).toString();

function split(text, packetBytes) {
  const bytes = Buffer.from(text);
  const count = Math.ceil(bytes.length / packetBytes);
  return Array.from({ length: count }, (_, index) => bytes.subarray(index * packetBytes, (index + 1) * packetBytes));
}

/** @param change is given each notification's text, a way to send text on a channel, and the clock */
export const notifying = (channel, change) => (motor, clock) => {
  const attach = motor.attach.bind(motor);
  motor.attach = (peer) => {
    const send = (text, on = channel) => peer.notify(uuidOf(on), split(text, peer.mtu - 3));
    const notify = (uuid, packets) =>
      uuid === uuidOf(channel) ? change(textOf(packets), send, clock) : peer.notify(uuid, packets);
    attach(peer && Object.create(peer, { notify: { value: notify } }));
  };
};

export const rewriting = (channel, from, to) => notifying(channel, (text, send) => send(text.replace(from, to)));

export const reading = (channel, change) => (motor) => {
  const read = motor.read.bind(motor);
  motor.read = (uuid) => (uuid === uuidOf(channel) ? Buffer.from(change(textOf([read(uuid)]))) : read(uuid));
};

/** @param change is given each written packet's text, and gives the text that the motor gets */
export const hearing = (change) => (motor) => {
  const write = motor.write.bind(motor);
  motor.write = (uuid, packet) => write(uuid, Buffer.from(change(textOf([packet]), motor.controller)));
};

/** @param abilities null takes the characteristic away */
export const withAbilities = (channel, abilities) => (motor) => {
  const others = motor.characteristics.filter(({ uuid }) => uuid !== uuidOf(channel));
  motor.characteristics = abilities ? [...others, { uuid: uuidOf(channel), abilities }] : others;
};

export const withFaults = (count) => (motor) => {
  for (let code = 100; code < 100 + count; code++) motor.controller.raiseFault(code);
};

export const all =
  (...plants) =>
  (motor, clock) =>
    plants.forEach((plant) => plant(motor, clock));
