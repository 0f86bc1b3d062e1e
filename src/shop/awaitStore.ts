/** Timeout of a store request that shows no prompt. */
export const STORE_QUERY_TIMEOUT_MS = 10_000;
/** Timeout of a store request during which the player may enter a password or payment details. */
export const STORE_PROMPT_TIMEOUT_MS = 120_000;

/** Resolves with the result of `request`, or with `fallback` if it rejects or exceeds `timeoutMs`. */
export async function awaitStore<Result>(
  request: Promise<Result>,
  timeoutMs: number,
  fallback: Result,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<Result>((resolve) => {
    timer = setTimeout(() => resolve(fallback), timeoutMs);
  });
  try {
    return await Promise.race([request.catch(() => fallback), timeout]);
  } finally {
    clearTimeout(timer);
  }
}
