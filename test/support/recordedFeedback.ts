export function recordedFeedback() {
  const feedback = {
    toasts: [] as string[],
    vibrations: 0,
    toast: (_tone, text: string) => void feedback.toasts.push(text),
    vibrateAlarm: () => void (feedback.vibrations += 1),
  };
  return feedback;
}
