import { createStore, type StoreApi } from 'zustand';
import {
  applyEdit,
  createEditHistory,
  type EditHistory,
  redoEdit,
  type TemplateEdit,
  undoEdit,
} from '../../../domain/template/editHistory';
import { applyFastEntry, type FastEntry, splitLines } from '../../../domain/template/fastEntry';
import type { ItemPath } from '../../../domain/template/itemEdits';
import type { Template } from '../../../domain/template/template';
import { countItems, exceedsTemplateLimits, MAX_ITEM_COUNT } from '../../../domain/template/templateLimits';
import { analyzeItems, type ItemAnalysis } from '../../../domain/template/templateProblems';

export type EditorView = 'structure' | 'sectionOrder' | 'pattern' | 'preview';

type EditorSheet =
  | { kind: 'menu' | 'language' | 'blockPicker' | 'sizeLimit' }
  | { kind: 'section'; sectionIndex: number }
  | { kind: 'item' | 'moveItem'; path: ItemPath };

/** What the editor shows. It is neither stored nor part of the undo history. */
interface EditorLocation {
  view: EditorView;
  openSectionIndex: number | undefined;
  sheet: EditorSheet | undefined;
}

export interface EditorActions {
  /** Applies `edit` as one undo step and goes to `location`. An edit past the size limits is refused. */
  editTemplate(edit: TemplateEdit, location?: Partial<EditorLocation>): void;
  /** Applies the new value of a control. Consecutive values of the same `controlKey` are one undo step. */
  editValue(controlKey: string, edit: TemplateEdit): void;
  setFastEntry(fastEntry: FastEntry): void;
  commitFastEntry(): void;
  setLocation(location: Partial<EditorLocation>): void;
  closeSheet(): void;
  undoEdit(): void;
  redoEdit(): void;
}

export interface EditorState extends EditorLocation {
  history: EditHistory;
  /** Text that is typed but not yet confirmed with Enter. Every other action commits it first. */
  fastEntry: FastEntry | undefined;
  /** `history.present`, except that it stands still behind a sheet, so that typing there renders only the sheet. */
  visibleTemplate: Template;
  /** Describes `visibleTemplate`. It changes only with the items, so a keystroke does not revisit them all. */
  itemAnalysis: ItemAnalysis;
  actions: EditorActions;
}

export type EditorStore = StoreApi<EditorState>;

function getCommittedHistory({ history, fastEntry }: EditorState): EditHistory {
  return fastEntry ? applyEdit(history, (template) => applyFastEntry(template, fastEntry)) : history;
}

/** Returns the template with all that the user has typed, an unconfirmed fast entry included. */
export function getEditedTemplate(state: EditorState): Template {
  return getCommittedHistory(state).present;
}

function hasSameItems(first: Template, second: Template): boolean {
  return (
    first.sections.length === second.sections.length &&
    first.sections.every(({ items }, index) => items === second.sections[index]?.items)
  );
}

export function createEditorStore(template: Template): EditorStore {
  return createStore<EditorState>((set, get) => {
    function setHistory(history: EditHistory, location: Partial<EditorLocation> = {}): void {
      const { sheet } = { ...get(), ...location };
      const visibleTemplate = sheet && sheet === get().sheet ? get().visibleTemplate : history.present;
      const itemAnalysis = hasSameItems(visibleTemplate, get().visibleTemplate)
        ? get().itemAnalysis
        : analyzeItems(visibleTemplate);
      set({ ...location, history, visibleTemplate, itemAnalysis, fastEntry: undefined });
    }

    function setLocation(location: Partial<EditorLocation>): void {
      setHistory({ ...getCommittedHistory(get()), mergeKey: undefined }, location);
    }

    return {
      view: 'structure',
      openSectionIndex: template.sections.length === 1 ? 0 : undefined,
      sheet: undefined,
      history: createEditHistory(template),
      fastEntry: undefined,
      visibleTemplate: template,
      itemAnalysis: analyzeItems(template),
      actions: {
        editTemplate(edit, location) {
          const history = applyEdit(getCommittedHistory(get()), edit);
          if (exceedsTemplateLimits(history.present)) {
            setLocation({ sheet: { kind: 'sizeLimit' } });
          } else {
            setHistory(history, location);
          }
        },
        editValue: (controlKey, edit) => setHistory(applyEdit(getCommittedHistory(get()), edit, controlKey)),
        setFastEntry(fastEntry) {
          const newItemCount = fastEntry.target.kind === 'findings' ? splitLines(fastEntry.text).length : 0;
          if (countItems(get().history.present) + newItemCount > MAX_ITEM_COUNT) {
            setLocation({ sheet: { kind: 'sizeLimit' } });
          } else {
            set({ fastEntry });
          }
        },
        commitFastEntry: () => setHistory(getCommittedHistory(get())),
        setLocation,
        closeSheet: () => setLocation({ sheet: undefined }),
        undoEdit: () => setHistory(undoEdit(getCommittedHistory(get()))),
        redoEdit: () => setHistory(redoEdit(getCommittedHistory(get()))),
      },
    };
  });
}
