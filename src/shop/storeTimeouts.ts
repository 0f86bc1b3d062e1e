/** Timeout of a store request that shows no prompt. */
export const STORE_QUERY_TIMEOUT_MS = 10_000;
/** Timeout of a store request during which the player may enter a password or payment details. */
export const STORE_PROMPT_TIMEOUT_MS = 120_000;
