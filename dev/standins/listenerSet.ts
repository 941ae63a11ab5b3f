/** The listeners of one kind of stand-in event. */
export class ListenerSet<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  get size() {
    return this.listeners.size;
  }

  addListener(listener: (value: Value) => void) {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emitValue(value: Value) {
    [...this.listeners].forEach(listener => listener(value));
  }
}
