/** Returns a repeatable value from -1 to 1 that looks random for consecutive seeds. */
export function getNoise(seed: number): number {
  const value = Math.sin(seed * 12.9898 + 1) * 43758.5453;
  return (value - Math.floor(value)) * 2 - 1;
}

/** Returns a slow, irregular wave from -1 to 1. */
export function getDrift(timeSec: number): number {
  return 0.6 * Math.sin(timeSec / 9) + 0.3 * Math.sin(timeSec / 2.3) + 0.1 * Math.sin(timeSec * 1.7);
}
