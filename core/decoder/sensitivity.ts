export const SENSITIVITY = { min: 1, max: 10, default: 5 } as const;

const LEAST_SENSITIVE_DB = 24;
const DB_PER_STEP = 2;

/** How far above the noise floor the line is: 24 dB at 1, 6 dB at 10. */
export function thresholdDbAt(sensitivity: number): number {
  const { min, max } = SENSITIVITY;
  const step = Number.isNaN(sensitivity)
    ? SENSITIVITY.default
    : Math.min(max, Math.max(min, sensitivity));
  return LEAST_SENSITIVE_DB - DB_PER_STEP * (step - min);
}
