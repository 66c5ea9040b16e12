import type { Files, OutgoingFile } from '../../services/files';

function download({ name, mimeType, text }: OutgoingFile): Blob {
  const blob = new Blob([text], { type: mimeType });
  Object.assign(document.createElement('a'), { download: name, href: URL.createObjectURL(blob) }).click();
  return blob;
}

export function chooseFile(): Promise<File | undefined> {
  const input = document.body.appendChild(
    Object.assign(document.createElement('input'), { type: 'file', hidden: true }),
  );
  return new Promise<File | undefined>((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  }).finally(() => input.remove());
}

export const files: Files = {
  save: (file) => download(file).text(),
  share: async (file) => void download(file),
  async pick(maxBytes) {
    const file = await chooseFile();
    if (!file) return null;
    return { name: file.name, bytes: file.size > maxBytes ? null : new Uint8Array(await file.arrayBuffer()) };
  },
  // Nothing outlives the page.
  sweep: async () => {},
};
