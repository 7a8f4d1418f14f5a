import vm from 'node:vm';

import { MISSING_FROM_HERMES } from '../../../scripts/missingFromHermes.js';

/** A JavaScript engine with only what Hermes has. Like Hermes, it keeps the time zone that it started in. */
export class Runtime {
  constructor(wallMs) {
    this.global = vm.createContext(vm.constants.DONT_CONTEXTIFY);
    const iterators = this.evaluate('Object.getPrototypeOf(Object.getPrototypeOf([].keys()))');
    for (const name of Object.getOwnPropertyNames(iterators)) delete iterators[name];
    for (const name of ['console', ...MISSING_FROM_HERMES]) this.evaluate(`try { delete ${name}; } catch {}`);

    const { Date: SystemDate } = this.global;
    SystemDate.now = () => Math.floor(wallMs());
    this.global.Date = new Proxy(SystemDate, {
      construct: (_, args, kind) => Reflect.construct(SystemDate, args.length > 0 ? args : [SystemDate.now()], kind),
    });
    const settled = this.global.Promise.resolve();
    Object.assign(this.global, {
      TextEncoder,
      atob,
      btoa,
      HermesInternal: {
        hasPromise: () => true,
        enqueueJob: (job) => void settled.then(job),
        enablePromiseRejectionTracker() {},
      },
    });
  }

  evaluate(code) {
    return vm.runInContext(code, this.global);
  }

  /** Plain data as this engine's own objects, which some libraries insist on. */
  copy(value) {
    if (Array.isArray(value)) return this.global.Array.from(value, (each) => this.copy(each));
    if (value?.constructor !== Object) return value;
    return this.global.Object.fromEntries(Object.entries(value).map(([key, each]) => [key, this.copy(each)]));
  }
}
