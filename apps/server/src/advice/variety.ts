/** FNV-1a with a final mix: the same text always gives the same well-spread number. */
export function stableHash(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  return (hash ^ (hash >>> 13)) >>> 0;
}

export type PickVariant = (variants: readonly string[]) => string;

/** Two children get different variants, and the next attempt moves every choice on by one. */
export const variantPicker =
  (seed: string, attempt: number): PickVariant =>
  (variants) =>
    variants[(stableHash(seed + (variants[0] ?? '')) + attempt) % variants.length] ?? '';
