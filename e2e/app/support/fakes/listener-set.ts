export class ListenerSet<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  get size() {
    return this.listeners.size;
  }

  add = (listener: (value: Value) => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emit(value: Value) {
    [...this.listeners].forEach((listener) => listener(value));
  }
}
