export type ImportMode = 'merge' | 'replace';

/** How the entries of a file relate to the stored ones, matched by PZN. */
export interface LibraryComparison {
  storedCount: number;
  fileCount: number;
  /** In both, with the same name, ingredient and category. */
  identicalCount: number;
  /** In both, with other values. */
  differentCount: number;
  /** Those of `differentCount` that were edited on the phone after the backup's version. */
  newerStoredCount: number;
}

export interface ImportPlan {
  addedCount: number;
  updatedCount: number;
  keptNewerCount: number;
  unchangedCount: number;
  deletedCount: number;
  resultCount: number;
}

export function planImport(comparison: LibraryComparison, mode: ImportMode): ImportPlan {
  const { storedCount, fileCount, identicalCount, differentCount, newerStoredCount } = comparison;
  const addedCount = fileCount - identicalCount - differentCount;
  const storedOnlyCount = storedCount - identicalCount - differentCount;
  if (mode === 'replace') {
    return {
      addedCount,
      updatedCount: differentCount,
      keptNewerCount: 0,
      unchangedCount: identicalCount,
      deletedCount: storedOnlyCount,
      resultCount: fileCount,
    };
  }
  return {
    addedCount,
    updatedCount: differentCount - newerStoredCount,
    keptNewerCount: newerStoredCount,
    unchangedCount: identicalCount + storedOnlyCount,
    deletedCount: 0,
    resultCount: storedCount + addedCount,
  };
}
