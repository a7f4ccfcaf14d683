export const DURATION_MS = { fast: 120, normal: 200, slow: 320 } as const;

export const OPACITY = { pressed: 0.6, disabled: 0.4 } as const;
