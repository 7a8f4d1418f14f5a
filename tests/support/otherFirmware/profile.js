const uuid = (part) => `0000${part}-aaaa-4bbb-8ccc-0123456789ab`;

export const MOTOR_SERVICE_UUID = uuid('f100');

export const CHARACTERISTICS = {
  command: { uuid: uuid('f1c0'), abilities: ['write'] },
  status: { uuid: uuid('f1a1'), abilities: ['notify'] },
  environment: { uuid: uuid('f1a2'), abilities: ['notify'] },
  faults: { uuid: uuid('f1a3'), abilities: ['read', 'notify'] },
  counters: { uuid: uuid('f1b1'), abilities: ['read'] },
  config: { uuid: uuid('f1b2'), abilities: ['read', 'write'] },
  schedule: { uuid: uuid('f1b3'), abilities: ['read', 'write'] },
};

export const COMPANY_ID = [0x34, 0x12];

export const FAULT_CODES = {
  runTooLong: 701,
  noCurrent: 702,
  overcurrent: 703,
  batteryCritical: 704,
  solarFailed: 705,
  sensorFailed: 706,
  bothInputs: 707,
  clockNotSet: 708,
};

export const RUN_FAULTS = [701, 702, 703];

export const REFUSALS = { lowBattery: 'E1', unsupported: 'E2', fault: 'E3', range: 'E4', busy: 'E5' };

export const describeFault = (code) => ({ description: code === 706 ? 'Probe open' : `Alarm ${code}`, remedy: 'Look' });

export const firmwareTag = () => null;
