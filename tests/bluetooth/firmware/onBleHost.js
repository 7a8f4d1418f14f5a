/** Serves a firmware through ble-host, a Bluetooth stack that neither the tools nor the simulator use. */
import { EventEmitter } from 'node:events';

import { AdvertisingDataBuilder, AttErrors, BleManager, IOCapabilities, SmpErrors } from 'ble-host';

const APPLICATION_ERROR = 0x80;

const uuidOf = (text) => (text.length === 4 ? parseInt(text, 16) : text);

function serve(firmware, channel, { reads, writes }) {
  const properties = firmware.properties[channel];
  return {
    uuid: uuidOf(firmware.uuids[channel]),
    properties,
    ...(reads && properties.includes('read') && { readPerm: reads }),
    ...(writes && properties.includes('write') && { writePerm: writes }),
    onRead: (_connection, respond) => respond(AttErrors.SUCCESS, firmware.read(channel)),
    // As in most firmware, the reply goes out before the response to the write.
    onWrite: (_connection, _needsResponse, packet, respond) =>
      respond(firmware.write(channel, packet) ? APPLICATION_ERROR : AttErrors.SUCCESS),
    onSubscriptionChange: (_connection, notifies, indicates) => firmware.subscribe(channel, notifies || indicates),
  };
}

function advertisementOf({ uuids, advertisesService, manufacturerData }) {
  const builder = new AdvertisingDataBuilder().addFlags(['leGeneralDiscoverableMode', 'brEdrNotSupported']);
  const add = uuids.service.length === 4 ? 'add16BitServiceUUIDs' : 'add128BitServiceUUIDs';
  if (advertisesService) builder[add](true, [uuidOf(uuids.service)]);
  return Buffer.concat([builder.build(), Buffer.of(manufacturerData.length + 1, 0xff, ...manufacturerData)]);
}

/**
 * @param security `reads` and `writes` are ble-host's permissions, for every channel `except` one.
 * `pairing` is what the motor does with a request to
 * pair: `accept`, `refuse`, `ignore` or `hang up`
 */
export async function onBleHost(firmware, controller, { pairing = 'accept', except, ...permissions } = {}) {
  const transport = new EventEmitter();
  transport.write = controller.plugIn((packet) => transport.emit('data', packet)).write;
  const manager = await new Promise((resolve, reject) =>
    BleManager.create(transport, {}, (error, created) => (error ? reject(error) : resolve(created))),
  );
  const channels = Object.keys(firmware.properties);
  const served = Object.fromEntries(
    channels.map((channel) => [channel, serve(firmware, channel, channel === except ? {} : permissions)]),
  );
  manager.gattDb.addServices([{ uuid: uuidOf(firmware.uuids.service), characteristics: Object.values(served) }]);

  function onConnection(_status, connection) {
    const answers = {
      // Without bonding, ble-host stores nothing on disk.
      accept: (accept) => accept({ ioCap: IOCapabilities.DISPLAY_ONLY, bondingFlags: 0 }),
      refuse: () => connection.smp.sendPairingFailed(SmpErrors.AUTHENTICATION_REQUIREMENTS),
      ignore: () => {},
      'hang up': () => connection.disconnect(),
    };
    connection.smp.on('pairingRequest', (_request, accept) => answers[pairing](accept));
    connection.on('disconnect', () => {
      firmware.disconnected();
      advertise();
    });
    firmware.connected({
      get mtu() {
        return connection.gatt.currentMtu;
      },
      notify: (channel, packet) =>
        served[channel][firmware.properties[channel].includes('indicate') ? 'indicate' : 'notify'](connection, packet),
    });
  }

  function advertise() {
    manager.setAdvertisingData(advertisementOf(firmware));
    manager.setScanResponseData(new AdvertisingDataBuilder().addLocalName(true, firmware.settings.name).build());
    manager.startAdvertising({}, onConnection);
  }
  advertise();
}
