import type { Template } from './template';

/** Names that differ only in letter case, outer spaces or Unicode composition count as the same. */
export function normalizeName(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

export function collectNames(templates: readonly Template[]): Set<string> {
  return new Set(templates.map((template) => normalizeName(template.name)));
}

/** Returns `name` with the lowest number that is not in `usedNames`, as in "Stroke (2)", and adds it there. */
export function reserveCopyName(usedNames: Set<string>, name: string): string {
  const baseName = name.trim().replace(/ \(\d{1,3}\)$/, '');
  if (baseName === '') {
    return name;
  }
  let copyNumber = 2;
  while (usedNames.has(normalizeName(`${baseName} (${copyNumber})`))) {
    copyNumber++;
  }
  const copyName = `${baseName} (${copyNumber})`;
  usedNames.add(normalizeName(copyName));
  return copyName;
}
