/* global document, DOMParser */
// Keeps the inbox and the operator's code current without reloading the forms.
const POLL_INTERVAL_MS = 2000;
const fragmentsUrl = document.currentScript.dataset.url;
const lastHtmlById = new Map();

async function refreshFragments() {
  if (document.hidden) {
    return;
  }
  // A request fails while the dev server restarts; the next one recovers.
  const response = await fetch(fragmentsUrl).catch(() => null);
  if (!response?.ok) {
    return;
  }
  const html = await response.text();
  const { body } = new DOMParser().parseFromString(html, 'text/html');
  for (const { id, innerHTML } of body.children) {
    // An unchanged fragment keeps its text selection and its open messages.
    if (lastHtmlById.get(id) !== innerHTML) {
      lastHtmlById.set(id, innerHTML);
      document.getElementById(id).innerHTML = innerHTML;
    }
  }
}

setInterval(refreshFragments, POLL_INTERVAL_MS);
document.addEventListener('visibilitychange', refreshFragments);
