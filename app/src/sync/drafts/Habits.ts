import {LENGTH_UNITS} from '@audit/core';
import {z} from 'zod';
import {Signal} from '../Signal';
import {declareShape} from '../stored/shape';
import type {Workspace} from '../Workspace';
import {SLOPE_CHOICES} from './shape';

const choicesSchema = z.object({
  /** For widths, heights, rises and runs. */
  sizeUnit: z.enum(LENGTH_UNITS).default('mm'),
  distanceUnit: z.enum(LENGTH_UNITS).default('m'),
  slopeForm: z.enum(SLOPE_CHOICES).default('rise_run'),
  withPhone: z.boolean().default(true),
});
export type Choices = z.infer<typeof choicesSchema>;

const choicesShape = declareShape(choicesSchema);
const FIRST_CHOICES = choicesSchema.parse({});

/** What the auditor last chose on this device, carried from one card and one audit to the next. */
export class Habits {
  private readonly changed = new Signal();
  private readonly workspace: Workspace;
  private readonly key: string;
  private choices: Choices;
  private text: string | undefined;

  constructor(workspace: Workspace) {
    this.workspace = workspace;
    this.key = `${workspace.store.prefix}habits`;
    this.choices = FIRST_CHOICES;
    this.refresh();
  }

  readonly subscribe = this.changed.subscribe;
  readonly get = (): Choices => this.choices;

  /** Takes in what another tab has chosen. */
  refresh(): void {
    const text = this.workspace.platform.records.get(this.key);
    if (text === this.text) return;
    this.text = text;
    this.choices = choicesShape.decode(text) ?? this.choices;
    this.changed.emit();
  }

  choose(change: Partial<Choices>): void {
    this.refresh();
    this.choices = {...this.choices, ...change};
    try {
      this.workspace.platform.records.set(this.key, choicesShape.encode(this.choices));
    } catch {
      // With storage full, the choice holds until the app is closed.
    }
    this.changed.emit();
  }
}
