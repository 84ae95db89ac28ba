// The first installation downloads and compiles every script, so it waits for the first screen.
const REGISTRATION_DELAY_MS = 2000;

function registerServiceWorker() {
  // Browsers offer service workers only on https and loopback.
  navigator.serviceWorker?.register('/sw.js');
}

window.addEventListener('load', () => setTimeout(registerServiceWorker, REGISTRATION_DELAY_MS));
// Typing shows that the first screen is ready.
window.addEventListener('input', registerServiceWorker, { once: true });
