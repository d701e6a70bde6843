/** An option that is given again adds to its list. */
export function parseList(text: string, earlier: string[] = []): string[] {
  return [...earlier, ...text.split(',').flatMap(entry => entry.trim() || [])];
}
