/** Stands in for a stylesheet: class names become styles in Metro, not in Jest. */
export {};
