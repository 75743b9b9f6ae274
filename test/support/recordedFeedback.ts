export function recordedFeedback() {
  const feedback = {
    toasts: [] as string[],
    /** The toasts whose cause has ended. */
    ended: [] as string[],
    toast(_tone, text: string, cause?) {
      feedback.toasts.push(text);
      cause?.ended.addEventListener('abort', () => feedback.ended.push(text));
    },
  };
  return feedback;
}
