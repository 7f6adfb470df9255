/** Joins the details that are present into one caption. */
export function joinDetails(details: readonly (string | false | 0 | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
