export function keepAppOffline() {
  // The development server has no worker, and a page on plain http is not offered one.
  if (__DEV__ || !window.isSecureContext) return;
  navigator.serviceWorker.register('/sw.js').catch(console.warn);
}
