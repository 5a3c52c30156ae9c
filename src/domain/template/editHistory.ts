import type { Template } from './template';

const MAX_UNDO_STEP_COUNT = 200;

export type TemplateEdit = (template: Template) => Template;

export interface EditHistory {
  past: Template[];
  present: Template;
  future: Template[];
  /** The `mergeKey` of the edit that led to `present`. */
  mergeKey?: string;
}

export function createEditHistory(template: Template): EditHistory {
  return { past: [], present: template, future: [] };
}

/**
 * Applies `edit` as one undo step. An edit with the same `mergeKey` as the one before it replaces that one. Typing
 * in a field is therefore one step, and a half-typed label leaves no trace in the placeholders.
 */
export function applyEdit(history: EditHistory, edit: TemplateEdit, mergeKey?: string): EditHistory {
  const isMerged = mergeKey !== undefined && mergeKey === history.mergeKey;
  const base = isMerged ? { ...undoEdit(history), future: [] } : history;
  const present = edit(base.present);
  if (present === base.present) {
    return base;
  }
  return { past: [...base.past, base.present].slice(-MAX_UNDO_STEP_COUNT), present, future: [], mergeKey };
}

export function undoEdit(history: EditHistory): EditHistory {
  const { past, present, future } = history;
  const previous = past.at(-1);
  return previous ? { past: past.slice(0, -1), present: previous, future: [present, ...future] } : history;
}

export function redoEdit(history: EditHistory): EditHistory {
  const [next, ...future] = history.future;
  return next ? { past: [...history.past, history.present], present: next, future } : history;
}
