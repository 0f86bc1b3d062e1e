/** Returns `value` modulo `modulus`, which is non-negative for a negative `value` too. */
export function getModulo(value: number, modulus: number): number {
  return ((value % modulus) + modulus) % modulus;
}
