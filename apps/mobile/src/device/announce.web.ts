const SPOKEN_WITHIN_MS = 5000;

// A live region is only heard if it is on the page before its text is.
const region = document.body.appendChild(document.createElement('div'));
region.setAttribute('aria-live', 'polite');
region.style.cssText =
  'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';

export function announce(message: string) {
  const line = region.appendChild(document.createElement('p'));
  line.textContent = message;
  setTimeout(() => line.remove(), SPOKEN_WITHIN_MS);
}
