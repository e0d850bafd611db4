let frame: HTMLIFrameElement | undefined;

/** On the web, expo-print would print the app's own page. */
export function printHtml(html: string): void {
  frame?.remove();
  frame = Object.assign(document.createElement('iframe'), {
    srcdoc: html,
    ariaHidden: 'true',
    tabIndex: -1,
    onload: () => frame?.contentWindow?.print(),
  });
  Object.assign(frame.style, { position: 'fixed', width: '0', height: '0', border: '0' });
  document.body.append(frame);
}
