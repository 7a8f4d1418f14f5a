interface Request {
  mount(): void;
  isOnScreen(): boolean;
}

/** Lets the parts of a screen mount one at a time, with a frame in between. Parts on screen go before hidden ones. */
export class MountQueue {
  private waiting: Request[] = [];
  private mounting: Request | null = null;
  private isFrameAwaited = false;

  /** @returns a function to call once the part has mounted, or is no longer wanted */
  add(request: Request): () => void {
    this.waiting.push(request);
    this.awaitFrame();
    return () => {
      this.waiting = this.waiting.filter((each) => each !== request);
      if (this.mounting === request) this.mounting = null;
      this.awaitFrame();
    };
  }

  private awaitFrame(): void {
    if (this.mounting || this.isFrameAwaited || this.waiting.length === 0) return;
    this.isFrameAwaited = true;
    requestAnimationFrame(() => {
      this.isFrameAwaited = false;
      this.mounting = this.waiting.find((each) => each.isOnScreen()) ?? this.waiting[0] ?? null;
      this.mounting?.mount();
    });
  }
}
