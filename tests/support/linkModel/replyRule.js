/** Rules 3 and 4 as they show at the motor: what reached it, and whose reply each request was given. */
import { encode } from '../../../src/motor/protocol/codec';
import { Connection } from '../../../src/services/link/Connection';

/** @returns what the motors have ever stored, and a function that ends the watch */
export function watchReplies(world) {
  const { rig, mishaps, violate } = world;
  const everStored = new Set();
  let lastHeard = null;

  for (const motor of rig.radio.devices) {
    motor.heard.on(({ message }) => {
      const refuseWith = (motor.quirks.refuseWith = mishaps.refusals.shift() ?? null);
      const text = JSON.stringify(message);
      const err = refuseWith ?? (/open|close/.test(message.cmd) ? motor.controller.refusal : null);
      lastHeard = { text, err, atMs: rig.clock.now() };
      motor.quirks.dropsStop = (message.cmd === 'stop' && !err && mishaps.droppedStops.shift()) || null;
      world.onHeard(message.cmd, err ?? motor.quirks.dropsStop);
      if (message.cmd && message.cmd !== 'write') return;
      if (!world.port.savesAsked.delete(text)) violate(3, `${text} was sent twice, or carried over`);
      if (!err) Object.entries(message).forEach(([key, value]) => everStored.add(`${motor.id}${key}${value}`));
    });
  }

  const { write } = Connection.prototype;
  Connection.prototype.write = function (makeRequest, options) {
    const [{ text }, atMs] = [encode(makeRequest()), rig.clock.now()];
    if (makeRequest().kind === 'stop') {
      world.port.stopsWaiting++;
      world.port.stopsAsked++;
    }
    let isJudged = false;
    const onChange = (delivery) => {
      const { result, refusal } = delivery.outcome ?? {};
      if (!isJudged && (result === 'ok' || result === 'rejected')) {
        isJudged = true;
        const isOwn = lastHeard?.text === text && lastHeard.atMs >= atMs && lastHeard.err === (refusal?.said ?? null);
        if (!isOwn) violate(4, `${text} took another's reply`);
      }
      options.onChange(delivery);
    };
    return write.call(this, makeRequest, { ...options, onChange });
  };
  return { everStored, endWatch: () => (Connection.prototype.write = write) };
}
