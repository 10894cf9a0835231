export function hapticTick(): void {
  if ('vibrate' in navigator) navigator.vibrate(10);
}
