// Browser tabs share one storage: they take turns at a job, and hear of each other's writes.

// Browsers offer locks only over HTTPS and on localhost.
export const inOneTab = (name, work) => (navigator.locks ? navigator.locks.request(name, work) : work());

export function watchOtherTabs(listener) {
  const report = ({ key, newValue }) => key !== null && listener(key, newValue);
  window.addEventListener('storage', report);
  return () => window.removeEventListener('storage', report);
}
