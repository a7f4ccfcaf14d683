/** Unlocks the `locked` scenario. */
export const TEST_PIN = '1234';
