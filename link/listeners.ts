import type { Unsubscribe } from './barLink';

export class Listeners<Value> {
  private readonly callbacks = new Set<(value: Value) => void>();

  get size(): number {
    return this.callbacks.size;
  }

  add(callback: (value: Value) => void): Unsubscribe {
    this.callbacks.add(callback);
    return () => void this.callbacks.delete(callback);
  }

  emit(value: Value): void {
    for (const callback of [...this.callbacks]) callback(value);
  }
}
