import { MAX_ENCOURAGEMENT_LENGTH, SECOND_MS } from '@vieira/core';

const REFRESH_INTERVAL_MS = 45 * SECOND_MS;
const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

const REQUEST_SCRIPT = `
const findElement = (id) => document.getElementById(id);

// A 404 means that the link was revoked. Reloading replaces the walk with the page that says so.
async function fetchResponse(url, options) {
  const signal = AbortSignal.timeout?.(${REQUEST_TIMEOUT_MS});
  const response = await fetch(url, { ...options, signal });
  if (response.status === 404) location.reload();
  return response;
}

async function fetchDocument(url, options) {
  const response = await fetchResponse(url, options);
  return new DOMParser().parseFromString(await response.text(), 'text/html');
}
`;

const REFRESH_SCRIPT = `
// Unchanged children are kept, so that their images are not requested again.
function updateRegion(region, nextRegion) {
  const children = [...region.children];
  const reuseChild = (next) => children.find((child) => child.isEqualNode(next)) ?? next;
  region.replaceChildren(...[...nextRegion.children].map(reuseChild));
}

async function refreshPage() {
  const { dataset } = document.querySelector('main');
  if (document.hidden || !dataset.version) return;
  const { version, ageText } = await (await fetchResponse(dataset.versionUrl)).json();
  if (version === dataset.version) {
    findElement('age').textContent = ageText;
    return;
  }
  const nextDocument = await fetchDocument(location.href);
  for (const region of document.querySelectorAll('[data-live]')) {
    updateRegion(region, nextDocument.getElementById(region.id));
  }
  dataset.version = nextDocument.querySelector('main').dataset.version;
}

// A failed refresh leaves the page as it is until the next one.
const startRefresh = () => refreshPage().catch(() => {});
setInterval(startRefresh, ${REFRESH_INTERVAL_MS});
document.addEventListener('visibilitychange', startRefresh);
addEventListener('online', startRefresh);

// Browsers draw a placeholder for a tile that fails to load.
document.addEventListener('error', ({ target }) => target.matches('image') && target.remove(), true);
`;

const FORM_SCRIPT = String.raw`
const draftKey = 'draft:' + location.pathname;

// Must count as countCharacters in @vieira/core does.
function updateCounter() {
  const count = [...findElement('text').value.normalize('NFC').replace(/\r\n?/g, '\n').trim()].length;
  findElement('counter').textContent = count + ' / ${MAX_ENCOURAGEMENT_LENGTH}';
  findElement('counter').classList.toggle('exceeded', count > ${MAX_ENCOURAGEMENT_LENGTH});
}

// The draft survives a change of language, map view or page of days.
addEventListener('pagehide', () => {
  if (findElement('text')) sessionStorage.setItem(draftKey, findElement('text').value);
});
addEventListener('DOMContentLoaded', () => {
  if (!findElement('text')) return;
  findElement('text').value ||= sessionStorage.getItem(draftKey) ?? '';
  updateCounter();
});
addEventListener('input', updateCounter);

addEventListener('submit', async (event) => {
  event.preventDefault();
  const form = event.target;
  const setBusy = (isBusy) => {
    form.querySelector('button').disabled = isBusy;
    form.elements.text.readOnly = isBusy;
  };
  setBusy(true);
  const body = new URLSearchParams(new FormData(form));
  const nextDocument = await fetchDocument(form.action, { method: 'POST', body }).catch(() => null);
  const nextSection = nextDocument?.getElementById('message');
  if (nextSection) {
    findElement('message').replaceWith(nextSection);
    if (findElement('text')) updateCounter();
    nextSection.querySelector('[aria-invalid="true"], form > .notice')?.focus();
  } else {
    form.querySelector(':scope > .notice')?.remove();
    findElement('not-sent').hidden = false;
    setBusy(false);
  }
});
`;

const VIEWER_SCRIPT = `
const MIN_SWIPE_DISTANCE_PX = 60;
let photoLinks = [];
let photoIndex = 0;
let swipeStartX = null;

function showPhoto(index) {
  photoIndex = (index + photoLinks.length) % photoLinks.length;
  const link = photoLinks[photoIndex];
  const image = Object.assign(new Image(), { src: link.href, alt: link.querySelector('img').alt });
  findElement('viewer').querySelector('figure').replaceChildren(image);
}

function stepPhoto(step) {
  if (step && findElement('viewer').open) showPhoto(photoIndex + step);
}

addEventListener('click', (event) => {
  const viewer = findElement('viewer');
  const link = event.target.closest('.photo');
  if (link && viewer.showModal && !event.metaKey && !event.ctrlKey) {
    event.preventDefault();
    photoLinks = [...document.querySelectorAll('.photo')];
    showPhoto(photoLinks.indexOf(link));
    viewer.showModal();
  }
  if (event.target.closest('[data-close]')) viewer.close();
  stepPhoto(Number(event.target.closest('[data-step]')?.dataset.step));
});
addEventListener('keydown', ({ key }) => stepPhoto({ ArrowLeft: -1, ArrowRight: 1 }[key]));
addEventListener('touchstart', ({ touches }) => {
  swipeStartX = touches.length === 1 && visualViewport.scale === 1 ? touches[0].clientX : null;
});
addEventListener('touchend', ({ changedTouches }) => {
  const distance = swipeStartX === null ? 0 : swipeStartX - changedTouches[0].clientX;
  if (Math.abs(distance) >= MIN_SWIPE_DISTANCE_PX) stepPhoto(Math.sign(distance));
});
`;

/** Enhancements only: the page works without this script. */
export const BROWSER_SCRIPT = REQUEST_SCRIPT + REFRESH_SCRIPT + FORM_SCRIPT + VIEWER_SCRIPT;
