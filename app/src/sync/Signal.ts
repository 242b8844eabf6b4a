import type {Unsubscribe} from '../device/types';

export class Signal<Value = void> {
  private readonly listeners = new Set<(value: Value) => void>();

  readonly subscribe = (listener: (value: Value) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emit(value: Value): void {
    for (const listener of [...this.listeners]) listener(value);
  }
}

/** A value worked out on demand and kept until it is invalidated: what `useSyncExternalStore` wants. */
export class Derived<Value> {
  private readonly changed = new Signal();
  private readonly compute: () => Value;
  private kept: {value: Value} | null = null;
  readonly subscribe = this.changed.subscribe;

  constructor(compute: () => Value) {
    this.compute = compute;
  }

  readonly get = (): Value => (this.kept ??= {value: this.compute()}).value;

  readonly invalidate = (): void => {
    this.kept = null;
    this.changed.emit();
  };
}
