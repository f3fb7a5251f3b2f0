/** Returns a unique address that is short enough to look real in a screenshot. */
export function createShortEmail(): string {
  return `anna.${crypto.randomUUID().slice(0, 5)}@example.com`;
}
