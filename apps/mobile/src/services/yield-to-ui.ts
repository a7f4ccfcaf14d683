/** Lets the UI draw and handle touches between two parts of a long task. Rejects once `signal` is aborted. */
export async function yieldToUi(signal?: AbortSignal): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, 0));
  // React Native's AbortSignal has no throwIfAborted.
  if (signal?.aborted) throw new Error('The task was aborted through its signal');
}
