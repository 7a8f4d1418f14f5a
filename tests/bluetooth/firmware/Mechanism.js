/** What the firmware drives. It keeps the truth about its movement, which a faulty firmware may misreport. */
export class Mechanism {
  direction = null;
  /** While it stands before a start or a reversal. */
  cancelStart = null;
  coastingUntilMs = null;
  starts = 0;

  constructor(firmware) {
    Object.assign(this, {
      firmware,
      clock: firmware.clock,
      positionPct: firmware.startPct,
      highestPct: firmware.startPct,
    });
  }

  get isUnderWay() {
    return this.direction !== null || this.cancelStart !== null;
  }

  runTo(targetPct) {
    const { reverseMs, startMs, coastMs } = this.firmware;
    this.advance();
    const direction = targetPct > this.positionPct ? 'opening' : 'closing';
    this.nextTargetPct = targetPct;
    if (this.cancelStart) return;
    if (this.direction === direction && this.coastingUntilMs === null) this.targetPct = targetPct;
    else if (this.direction) {
      this.stop();
      this.startAfter(coastMs + reverseMs);
    } else if (targetPct !== this.positionPct) this.startAfter(startMs);
  }

  /** Cuts the power, after which it coasts. */
  stop() {
    this.cancelStart?.();
    this.cancelStart = null;
    this.cutPower();
  }

  cutPower() {
    const { coastMs } = this.firmware;
    this.advance();
    if (coastMs === 0) this.halt();
    else if (this.direction) this.coastingUntilMs ??= this.clock.now() + coastMs;
  }

  halt() {
    const { direction } = this;
    this.cancelStep?.();
    Object.assign(this, { direction: null, coastingUntilMs: null });
    if (direction) this.firmware.count(direction, this.clock.now() - this.startedMs);
    this.firmware.reportChanges();
  }

  startAfter(ms) {
    const start = () => {
      this.cancelStart = null;
      this.halt();
      if (this.nextTargetPct === this.positionPct) return;
      this.targetPct = this.nextTargetPct;
      this.direction = this.targetPct > this.positionPct ? 'opening' : 'closing';
      this.startedMs = this.advancedMs = this.clock.now();
      this.starts++;
      this.step();
    };
    if (ms === 0) start();
    else this.cancelStart = this.clock.after(ms, start);
  }

  step() {
    this.cancelStep = this.clock.after(this.firmware.statusMs, () => this.step());
    this.advance();
    if (this.direction) this.firmware.watchCurrent(this.clock.now() - this.startedMs);
    if (this.direction) this.firmware.report('status');
  }

  advance() {
    if (!this.direction) return;
    const { settings, slowness } = this.firmware;
    const nowMs = Math.min(this.clock.now(), this.coastingUntilMs ?? Infinity);
    const speed = this.coastingUntilMs === null ? 1 : 0.5;
    const pct = (speed * (nowMs - this.advancedMs)) / (settings.travelTimeS * 10 * slowness);
    const leftPct = this.targetPct - this.positionPct;
    this.advancedMs = nowMs;
    this.positionPct = pct >= Math.abs(leftPct) ? this.targetPct : this.positionPct + Math.sign(leftPct) * pct;
    this.highestPct = Math.max(this.highestPct, this.positionPct);
    if (this.positionPct === this.targetPct || nowMs === this.coastingUntilMs) this.halt();
  }
}
