// Browsers offer service workers only on https and loopback.
window.addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'));
