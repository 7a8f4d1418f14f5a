import { require } from 'tsx/cjs/api';

const { createSite } = require('../../../src/simulator/site.ts', import.meta.url);
const { FakeBleNative } = require('../../support/FakeBleNative.js', import.meta.url);

/** The native side of ble-plx, with simulated motors in range. Each call and each answer crosses between threads. */
export class Bluetooth {
  /** Told the name of each native method that the app calls, as it calls it. */
  onCall = () => {};

  constructor(phone, siteOptions) {
    const { os, loop, app, broadcast } = phone;
    const clock = {
      now: () => Math.round(loop.now()),
      wallMs: () => Math.floor(phone.wallMs()),
      after: (ms, action) => loop.natively(action, ms),
    };
    const { motors, radio } = createSite(clock, siteOptions);
    this.motors = motors;
    this.radio = radio;
    this.native = new FakeBleNative({ os, events: { emit: broadcast } }).attach(radio, clock);

    const call = (name, args) =>
      new app.global.Promise((resolve, reject) => {
        this.onCall(name);
        loop.natively(async () => {
          try {
            const result = app.copy(await this.native[name](...args));
            loop.inApp(() => resolve(result));
          } catch (error) {
            loop.inApp(() => reject(new app.global.Error(error.message)));
          }
        });
      });
    const members = { ...this.native, ...Object.getOwnPropertyDescriptors(FakeBleNative.prototype) };
    this.turboModule = Object.fromEntries(
      Object.keys(members).map((name) => [name, name.endsWith('Event') ? name : (...args) => call(name, args)]),
    );
  }
}
