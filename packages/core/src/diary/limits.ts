/** Input limits shared by the forms and the backup parser. Lengths count Unicode code points. */
export const LIMITS = {
  fieldNameLength: 40,
  customNameLength: 80,
  productLength: 120,
  doseLength: 80,
  noteLength: 2000,
  amount: 100_000,
  profileHours: 720,
} as const;

export function countCharacters(text: string): number {
  return Array.from(text).length;
}
