/** The half of the firmware that turns packets into messages and back. */
export class Wire {
  properties = {
    command: ['write', 'notify'],
    status: ['notify'],
    environment: ['notify'],
    faults: ['read', 'notify'],
    counters: ['read'],
    config: ['read', 'write'],
    schedule: ['read', 'write'],
  };
  uuids = Object.fromEntries(
    ['service', ...Object.keys(this.properties)].map((name, index) => [
      name,
      `7C3E000${index + 1}-5B1D-4E8A-9F26-D04A6B91C3F5`,
    ]),
  );
  advertisesService = true;
  manufacturerData = [0xff, 0xff, 2, 0, 1];
  /** Every whole message that has reached it. */
  heard = [];
  /** Has `mtu` and `notify(channel, packet)`, while a central is connected. */
  link = null;
  subscribed = new Set();
  lastReports = {};
  buffers = {};

  connected(link) {
    this.link = link;
    this.reportChanges();
  }

  disconnected() {
    Object.assign(this, { link: null, subscribed: new Set(), buffers: {} });
  }

  subscribe(channel, isOn) {
    this.subscribed[isOn ? 'add' : 'delete'](channel);
    if (isOn && channel !== 'command' && this.reportsOnSubscription) this.report(channel);
  }

  /** Like any ordinary server, it gives only the first 512 bytes of a longer value. */
  read(channel) {
    return Buffer.from(this.encode(this[channel](), channel)).subarray(0, 512);
  }

  /** @returns whether the write gets a Bluetooth error */
  write(channel, packet) {
    const lines = ((this.buffers[channel] ?? '') + Buffer.from(packet).toString('latin1')).split('\n');
    this.buffers[channel] = lines.pop();
    const errors = lines.map((line) => this.receive(channel, Buffer.from(line, 'latin1').toString()));
    return this.refusesWithAttError && errors.some(Boolean);
  }

  receive(channel, line) {
    const message = this.decode(line);
    if (!message) return null;
    this.heard.push(message);
    const err = this.obey(channel, message);
    this.reply(err, message);
    this.reportChanges();
    return err;
  }

  reply(err) {
    const send = () => this.notify(this.repliesOn, err ? { ok: false, err } : { ok: true });
    if (this.replyMs > 0) this.clock.after(this.replyMs, send);
    else send();
  }

  encode(value) {
    return JSON.stringify(value);
  }

  decode(line) {
    try {
      return JSON.parse(line);
    } catch {
      return null;
    }
  }

  notify(channel, value) {
    if (!this.subscribed.has(channel)) return;
    for (const packet of this.split(this.encode(value, channel), this.link.mtu - 3)) this.link.notify(channel, packet);
  }

  split(text, size) {
    const bytes = Buffer.from(`${text}\n`);
    const count = Math.ceil(bytes.length / size);
    return Array.from({ length: count }, (_, index) => bytes.subarray(index * size, (index + 1) * size));
  }

  report(channel) {
    const value = this[channel]();
    this.lastReports[channel] = JSON.stringify(value);
    this.notify(channel, value);
  }

  reportChange(channel) {
    if (JSON.stringify(this[channel]()) !== this.lastReports[channel]) this.report(channel);
  }

  reportChanges() {
    ['status', 'environment', 'faults'].forEach((channel) => this.reportChange(channel));
  }
}
