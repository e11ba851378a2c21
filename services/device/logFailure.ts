/** Returns a rejection handler for a native call whose failure must not reach the caller. */
export function logFailure(operationName: string): (error: unknown) => void {
  return (error) => console.warn(`${operationName} failed:`, error);
}
