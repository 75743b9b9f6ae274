/** A browser rejects `play()` if the sound is paused before it begins, and expo-audio lets that escape. */
export function ignoreInterruptedPlay(): void {
  addEventListener('unhandledrejection', (event) => {
    if (String(event.reason).includes('play() request was interrupted')) event.preventDefault();
  });
}
