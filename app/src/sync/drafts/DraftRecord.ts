import type {Workspace} from '../Workspace';
import type {Edit} from './edits';
import type {Draft} from './shape';

/** `failed`: the latest changes are in memory only. `gone`: submitted or deleted, perhaps in another tab. */
export type SaveState = 'saved' | 'failed' | 'gone';

/** Keeps a draft and its stored record in step, through full storage and other tabs. */
export class DraftRecord {
  /** What is stored, with any changes that storage refused. */
  draft: Draft;
  state: SaveState = 'saved';
  writing = false;
  private readonly workspace: Workspace;
  private stored: Draft;
  private unsaved: Edit[] = [];

  constructor(workspace: Workspace, draft: Draft) {
    this.workspace = workspace;
    this.draft = this.stored = draft;
  }

  /** Takes in what anyone else has stored. */
  follow(): void {
    const stored = this.workspace.store.audits.peek(this.draft.id);
    if (stored === this.stored) return;
    // Moved to another question set, it is another editor's draft.
    if (stored?.stage !== 'draft' || stored.questionSetId !== this.stored.questionSetId) {
      this.state = 'gone';
      return;
    }
    this.stored = stored;
    this.draft = this.unsaved.reduce((draft, edit) => edit(draft), stored);
  }

  /** Reading first lays the change over whatever another tab has just saved. False if the draft is gone. */
  refresh(): boolean {
    this.workspace.store.audits.read(this.draft.id);
    return this.state !== 'gone';
  }

  /** `progressOf` is asked once, with the edited draft. */
  write(edit: Edit, progressOf: (draft: Draft) => Draft['progress']): void {
    const {store, clock} = this.workspace;
    const edited = edit(this.draft);
    this.draft = {...edited, edited: clock.stamp(), progress: progressOf(edited)};
    this.writing = true;
    try {
      store.audits.put(this.draft.id, this.draft);
      this.stored = this.draft;
      this.unsaved = [];
      this.state = 'saved';
    } catch {
      this.unsaved.push(edit);
      this.state = 'failed';
    }
    this.writing = false;
  }
}
