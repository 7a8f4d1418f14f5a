import { createStore } from 'zustand/vanilla';

import { Drafts } from '../../src/services/drafts/Drafts';
import { IDLE } from '../../src/services/live/state';
import { createRig } from '../support/rig';

async function connected() {
  const rig = await createRig().connect();
  const told = [];
  const drafts = new Drafts(rig.live.store, rig.live.actions, (result) => told.push(result));
  const thermostat = () => drafts.store.getState().thermostat;
  const motorHolds = async (settings) => {
    Object.assign(rig.motor.controller.settings, settings);
    rig.motor.controller.review();
    await rig.clock.advance(500);
  };
  const startSaving = () => {
    drafts.edit('thermostat', { setpointC: 24.5 });
    return drafts.save('thermostat', { setpointC: 24.5 });
  };
  return { rig, drafts, told, thermostat, motorHolds, startSaving };
}

test('a result that a report has made untrue does not come back with the value', async () => {
  const { rig, drafts, thermostat, motorHolds, startSaving } = await connected();
  drafts.showResults('thermostat');
  await rig.clock.result(startSaving());
  await motorHolds({ hysteresisC: 3 });
  expect(thermostat().result.fields).toMatchObject([{ fate: 'saved' }]);
  await motorHolds({ setpointC: 24 });
  expect(thermostat().result).toBeNull();
  await motorHolds({ setpointC: 24.5 });
  expect(thermostat().result).toBeNull();
});

test('a refusal goes on naming the value that the motor holds now', async () => {
  const { rig, drafts, thermostat, motorHolds, startSaving } = await connected();
  drafts.showResults('thermostat');
  rig.motor.quirks.refuseWith = 'BUSY';
  await rig.clock.result(startSaving());
  await motorHolds({ setpointC: 20 });
  expect(thermostat().result.fields).toEqual([{ key: 'setpointC', fate: 'kept', reported: 20 }]);
  expect(thermostat().edits).toEqual({ setpointC: 24.5 });
});

test('a save under way takes no discard and no edit', async () => {
  const { rig, drafts, thermostat, startSaving } = await connected();
  const saving = startSaving();
  drafts.discard('thermostat');
  expect(drafts.edit('thermostat', { setpointC: 30 })).toBe(false);
  expect(thermostat()).toMatchObject({ isSaving: true, edits: { setpointC: 24.5 } });
  await rig.clock.result(saving);
  expect(thermostat()).toMatchObject({ isSaving: false });
});

test('a save that ends after its tab was left is told elsewhere, and only there', async () => {
  const { rig, drafts, told, thermostat, startSaving } = await connected();
  const leaveTab = drafts.showResults('thermostat');
  const saving = startSaving();
  leaveTab();
  await rig.clock.result(saving);
  expect(told).toMatchObject([{ fields: [{ fate: 'saved' }] }]);
  expect(thermostat().result).toBeNull();
});

test('a save cut off by leaving the motor is told, and leaves nothing for the next visit', async () => {
  const { rig, drafts, told, thermostat, startSaving } = await connected();
  drafts.showResults('thermostat');
  const saving = startSaving();
  rig.live.close();
  await rig.clock.result(saving);
  expect(told).toMatchObject([{ fields: [{ fate: 'unconfirmed' }] }]);
  expect(thermostat()).toEqual({ edits: {}, isSaving: false, sent: {}, result: null });
});

test('proposed values join the Config draft, except those that the motor already holds', async () => {
  const { drafts } = await connected();
  drafts.edit('config', { name: 'Ridge' });
  drafts.proposeConfig({ overcurrentMa: 3200, travelTimeS: 30 });
  expect(drafts.store.getState().config.edits).toEqual({ name: 'Ridge', overcurrentMa: '3200' });
});

test("the Config form keeps what was typed, while its other fields follow the motor's", async () => {
  const { rig, drafts } = await connected();
  const submit = jest.fn();
  drafts.edit('config', { name: ' Ridge ', overcurrentMa: '7000' });
  Object.assign(rig.motor.controller.settings, { overcurrentMa: 7000, lowBatteryPct: 20 });
  await rig.clock.result(rig.live.actions.readClock());
  expect(drafts.store.getState().config.edits).toEqual({ name: ' Ridge ' });
  await drafts.configForm.handleSubmit(submit)();
  expect(submit.mock.calls[0][0]).toEqual({ name: 'Ridge' });
});

describe('a save that is accepted now and reported later', () => {
  async function accepted(environment = null) {
    const live = createStore(() => ({ ...IDLE, deviceId: 'vent', phase: 'ready', environment }));
    const result = { fields: [{ key: 'setpointC', fate: 'accepted', reported: undefined }], trouble: null };
    const told = [];
    const drafts = new Drafts(live, { saveThermostat: async () => result }, ({ fields }) => told.push(fields[0].fate));
    drafts.edit('thermostat', { setpointC: 25 });
    await drafts.save('thermostat', { setpointC: 25 });
    return { live, drafts, told };
  }

  test.each([
    [25, 'saved'],
    [24, 'kept'],
  ])('leaves nothing unsaved, and a report of %d is told as %s', async (setpointC, fate) => {
    const { live, drafts, told } = await accepted();
    expect(drafts.store.getState().thermostat.edits).toEqual({});
    live.setState({ environment: { setpointC, hysteresisC: 2 } });
    expect(told).toEqual(['accepted', fate]);
  });

  test('is what further edits are compared with', async () => {
    const { drafts } = await accepted({ setpointC: 24, hysteresisC: 2 });
    drafts.edit('thermostat', { setpointC: 24 });
    expect(drafts.store.getState().thermostat.edits).toEqual({ setpointC: 24 });
    drafts.edit('thermostat', { setpointC: 25 });
    expect(drafts.store.getState().thermostat.edits).toEqual({});
  });

  test('is still awaited after another edit', async () => {
    const { live, drafts, told } = await accepted();
    drafts.edit('thermostat', { hysteresisC: 3 });
    live.setState({ environment: { setpointC: 24, hysteresisC: 2 } });
    expect(told).toEqual(['accepted', 'kept']);
  });
});
