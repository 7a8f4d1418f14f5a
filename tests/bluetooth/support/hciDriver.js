const { EventEmitter } = require('node:events');

/**
 * Stands in for the package that gives bleno and noble an adapter, so that no test can reach a real one.
 * @param plugIn takes the bind parameters and a receiver of packets, and gives `write` and `unplug`
 */
exports.hciDriver = (plugIn) => {
  class Socket extends EventEmitter {
    bindRaw(_deviceId, parameters) {
      this.plug = plugIn(parameters, (packet) => this.emit('data', packet));
    }
    write(packet) {
      this.plug?.write(packet);
    }
    stop() {
      this.plug?.unplug();
    }
    isDevUp() {
      return true;
    }
    bindControl() {}
    setFilter() {}
    start() {}
  }
  return { loadDriver: () => Socket };
};
