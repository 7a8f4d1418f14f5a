/** iOS gives a read the notification that comes meanwhile, and notifies the read's own value. */
import { DIALECTS } from '../../src/simulator/dialect';
import { createPhoneRig } from '../support/phone';

/** Has the motor notify Environment just as a Refresh reads it. */
async function collide(air) {
  const rig = await createPhoneRig({ air, motor: { dialect: DIALECTS.minimalReadable } }).connect();
  await rig.clock.advance(30_000);
  const kinds = new Set();
  rig.live.store.subscribe(({ freshness }) => kinds.add(freshness.environment.kind));
  rig.interfere = (name) => void (name === 'read environment' && rig.motor.controller.changeWorld({ ambientC: 30 }));
  rig.operations.length = 0;
  void rig.actions.refresh();
  await rig.clock.until(() => rig.operations.includes('read environment'));
  return { rig, kinds };
}

test.each([23, 185])('a read and a notification that collide at MTU %i lose and damage nothing', async (mtu) => {
  const { rig, kinds } = await collide({ mtu, roundTripMs: 400, packetGapMs: 20 });
  await rig.clock.advance(20_000);
  expect(rig.state.environment.ambientTempC).toBe(30);
  expect([...kinds]).toEqual(['current']);
  expect(rig.services.linkLog.snapshot().dropped).toBe(0);
});

test('a read that a notification ends early is not taken for a fast link', async () => {
  const { rig } = await collide({ mtu: 185, roundTripMs: 1000 });
  const { connection } = rig.live.controls.session;
  await rig.clock.advance(900, () => expect(connection.roundTripMs).toBeGreaterThanOrEqual(1000));
});
