let given: string | null = null;

/** Apple gives a name once, outside its token. This carries it from sign-in to the new profile. */
export function rememberName(name: string | null): void {
  given = name;
}

export function rememberedName(): string | null {
  return given;
}
