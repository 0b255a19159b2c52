/** One caption from the pieces that apply: "Daughter · 9 memories". */
export function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
