import type { TextFile } from './share';

const DOWNLOAD_STARTED_MS = 10_000;

export async function shareFile({ name, mimeType, content }: TextFile) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_STARTED_MS);
}

export async function printPage(html: string) {
  const frame = document.createElement('iframe');
  frame.title = 'Page to print';
  frame.hidden = true;
  // The page may open the print dialog, but can run no script.
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow?.print();
}
