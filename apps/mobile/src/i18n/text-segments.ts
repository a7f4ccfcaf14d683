/** A run of text in a sentence. Names are shown in bold. */
export interface TextSegment {
  text: string;
  isName: boolean;
}

/** Makes `t` return a translation with its `{{placeholders}}` intact, for `fillTemplate`. */
export const AS_TEMPLATE = { skipInterpolation: true } as const;

export function createName(text: string): TextSegment[] {
  return [{ text, isName: true }];
}

/** Lists `names` as "A, B or C", where `conjunction` is "or". */
export function createNameList(names: string[], conjunction: string): TextSegment[] {
  return names.flatMap((name, index) => {
    if (index === 0) return createName(name);
    return [{ text: index === names.length - 1 ? ` ${conjunction} ` : ', ', isName: false }, ...createName(name)];
  });
}

/** Replaces each placeholder of `template` with its segments. Only `template` is parsed, never a user's name. */
export function fillTemplate(template: string, values: Record<string, TextSegment[]>): TextSegment[] {
  // The capture group puts the placeholder names at the odd indexes.
  return template
    .split(/\{\{(\w+)\}\}/)
    .flatMap((part, index) => (index % 2 === 1 ? values[part] : [{ text: part, isName: false }]))
    .filter(({ text }) => text !== '');
}

export function joinSegments(segments: TextSegment[]): string {
  return segments.map(({ text }) => text).join('');
}
