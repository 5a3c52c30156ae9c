const PLACEHOLDER_PATTERN = /\{\{([^{}\n]*)\}\}/g;

export function formatPlaceholder(id: string): string {
  return `{{${id}}}`;
}

export function findPlaceholderIds(text: string): string[] {
  return Array.from(text.matchAll(PLACEHOLDER_PATTERN), ([, id = '']) => id.trim());
}

/** Replaces in one pass, so `{{x}}` or `$&` in a replacement stays text. */
export function replacePlaceholders(text: string, getReplacement: (id: string) => string): string {
  if (!text.includes('{{')) {
    return text;
  }
  return text.replace(PLACEHOLDER_PATTERN, (_placeholder, id: string) => getReplacement(id.trim()));
}
