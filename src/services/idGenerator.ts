export interface IdGenerator {
  /** Returns a new UUID. */
  generateId(): string;
}
