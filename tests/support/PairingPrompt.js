/** The system's pairing prompt: one operation raises it, and everything behind that operation waits for the person. */
export class PairingPrompt {
  shown = 0;
  isPaired = false;

  /**
   * @param at the operation that the motor protects, as "read faults" or "subscribe status"
   * @param answer 'accept', 'refuse', or 'refuseSilently' for an Android that only drops the link a little later
   * @param onShown told when the prompt comes and goes, since on Android it sends the app to the background
   */
  constructor(clock, { at, answer = 'accept', afterMs, onShown = () => {} }) {
    Object.assign(this, { clock, at, answer, afterMs, onShown });
  }

  /** Resolves with the person's answer, at once if the operation needs none. */
  async pass(operation) {
    if (this.isPaired || operation !== this.at) return 'accept';
    this.shown++;
    this.onShown(true);
    await new Promise((resolve) => this.clock.after(this.afterMs, resolve));
    this.isPaired = this.answer === 'accept';
    this.onShown(false);
    return this.answer;
  }
}
