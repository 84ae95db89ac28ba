// The first installation downloads and compiles every script, so it waits for the first screen.
const REGISTRATION_DELAY_MS = 2000;

// Browsers offer service workers only on https and loopback.
window.addEventListener('load', () => {
  setTimeout(() => navigator.serviceWorker?.register('/sw.js'), REGISTRATION_DELAY_MS);
});
