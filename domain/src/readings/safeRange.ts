export interface SafeRange {
  minC: number | null;
  maxC: number | null;
}

export function isInRange(valueC: number, { minC, maxC }: SafeRange): boolean {
  return (minC === null || valueC >= minC) && (maxC === null || valueC <= maxC);
}

export function isOrderedRange({ minC, maxC }: SafeRange): boolean {
  return minC === null || maxC === null || minC <= maxC;
}
