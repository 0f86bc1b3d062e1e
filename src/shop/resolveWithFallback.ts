/** Resolves with the result of `request`, or with `fallback` if it rejects or exceeds `timeoutMs`. */
export async function resolveWithFallback<Result>(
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
