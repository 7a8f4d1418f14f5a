import { MotorController } from '../../../src/simulator/MotorController';
import { bytes, textOf } from '../rig';
import { fromWire, KEYS, STATES, toWire, VERBS } from './codec';
import { CHARACTERISTICS, MOTOR_SERVICE_UUID, REFUSALS } from './profile';

const channelOf = (uuid) => Object.keys(CHARACTERISTICS).find((channel) => CHARACTERISTICS[channel].uuid === uuid);

/** The simulated mechanism behind another wire. It replies on Environment. */
export class OtherMotor {
  id = 'AB:CD:EF:00:00:01';
  name = 'Other maker';
  serviceUuid = MOTOR_SERVICE_UUID;
  characteristics = Object.values(CHARACTERISTICS);
  manufacturerData = null;
  rssi = -60;
  inRange = true;
  isBusy = false;
  heard = [];
  lastSent = new Map();
  inbox = '';

  constructor(clock) {
    this.controller = new MotorController(clock, {}, () => this.reportChanges());
  }

  attach(peer) {
    this.peer = peer;
  }

  setNotifying(uuid, isOn) {
    if (isOn) this.lastSent.set(channelOf(uuid), '');
    else this.lastSent.delete(channelOf(uuid));
    this.reportChanges();
  }

  read(uuid) {
    return bytes(this.report(channelOf(uuid)));
  }

  write(uuid, packet) {
    const lines = (this.inbox + textOf(packet)).split('\n');
    this.inbox = lines.pop();
    for (const line of lines) {
      this.heard.push(line);
      if (!this.isBusy) this.obey(JSON.parse(line));
      this.notify('environment', JSON.stringify({ rc: this.isBusy ? REFUSALS.busy : 'E0' }));
      this.controller.review();
    }
  }

  obey(json) {
    const { controller } = this;
    const command = Object.keys(VERBS).find((each) => VERBS[each] === json.do);
    if (command?.startsWith('auto')) controller.autoMode = command === 'autoOn';
    else if (command) controller.command(command);
    else if ('clear' in json) controller.acknowledge(json.clear);
    else Object.assign(controller.settings, fromWire(json, { ...KEYS.environment, ...KEYS.config, ...KEYS.schedule }));
  }

  report(channel) {
    const { state, drive, autoMode, faults, settings, counters, world, lastAmbientC } = this.controller;
    if (channel === 'faults') return JSON.stringify({ alarms: [...faults.keys()] });
    if (channel === 'status') {
      return JSON.stringify({ m: [STATES.indexOf(state), Math.round(drive.positionPct), autoMode, drive.currentMa] });
    }
    const values = { ...settings, ...counters, ambientTempC: lastAmbientC, batteryPct: Math.round(world.batteryPct) };
    return JSON.stringify(toWire(values, KEYS[channel]));
  }

  reportChanges() {
    for (const [channel, last] of this.lastSent) {
      const text = this.report(channel);
      if (text !== last) this.notify(channel, text);
      this.lastSent.set(channel, text);
    }
  }

  notify(channel, text) {
    this.peer.notify(CHARACTERISTICS[channel].uuid, `${text}\n`.match(/[^]{1,20}/g).map(bytes));
  }
}
