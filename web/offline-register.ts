// After the load, so that storing the lazy parts does not delay the first paint.
window.addEventListener('load', () => {
  // Absent on plain HTTP, and refused in some private windows.
  navigator.serviceWorker
    ?.register('/service-worker.js')
    .catch(() => undefined);
});
