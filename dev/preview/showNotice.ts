const NOTICE_DURATION_MS = 5000;

let hideTimer: ReturnType<typeof setTimeout> | undefined;

/** Tells the developer, over the status bar, that a fake did something in place of the phone. */
export function showNotice(message: string): void {
  const element = document.getElementById('preview-notice');
  if (element === null) throw new Error('Missing element #preview-notice in index.html');
  element.textContent = `Preview: ${message}`;
  clearTimeout(hideTimer);
  hideTimer = setTimeout(() => element.replaceChildren(), NOTICE_DURATION_MS);
}
