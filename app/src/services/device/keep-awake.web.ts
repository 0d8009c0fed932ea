export function keepAwake(): () => void {
  // A browser may refuse, as on a low battery, and it drops the lock whenever the tab is hidden.
  const request = () => navigator.wakeLock?.request().catch(() => undefined);
  let lock = request();
  const release = () => void lock?.then(held => held?.release());
  const renew = () => {
    release();
    lock = request();
  };
  document.addEventListener('visibilitychange', renew);
  return () => {
    document.removeEventListener('visibilitychange', renew);
    release();
  };
}
