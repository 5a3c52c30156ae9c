/** Band labels are stored as a report line prints them, after the number. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
