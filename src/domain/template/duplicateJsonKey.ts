/** A brace, or a string together with the colon that makes it a key. */
const TOKEN_PATTERN = /[{}]|("[^"\\]*(?:\\.[^"\\]*)*")(\s*:)?/g;

/** Finds a key that occurs twice in one object of `validJson`. `JSON.parse` would drop its first value. */
export function findDuplicateJsonKey(validJson: string): { key: string; lineNumber: number } | undefined {
  const keysOfOpenObjects: Set<string>[] = [];
  for (const match of validJson.matchAll(TOKEN_PATTERN)) {
    const [token, stringLiteral, colon] = match;
    if (token === '{') {
      keysOfOpenObjects.push(new Set());
    } else if (token === '}') {
      keysOfOpenObjects.pop();
    } else if (stringLiteral && colon) {
      const key = String(JSON.parse(stringLiteral));
      const keys = keysOfOpenObjects.at(-1);
      if (keys?.has(key)) {
        return { key, lineNumber: validJson.slice(0, match.index).split('\n').length };
      }
      keys?.add(key);
    }
  }
  return undefined;
}
