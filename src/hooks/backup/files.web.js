import { checkFileSize, notUtf8Json } from '../../redux/rules/backup/import';

let lastExportUrl;

export async function forgetExports() {
  URL.revokeObjectURL(lastExportUrl);
}

export async function writeFile({ name, pieces }) {
  await forgetExports();
  const parts = [];
  for (const piece of pieces) parts.push(await new Blob([piece]).arrayBuffer());
  lastExportUrl = URL.createObjectURL(new Blob(parts, { type: 'application/json' }));
  return { name, url: lastExportUrl };
}

export async function shareFile({ name, url }) {
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
  return true;
}

// A download is already that.
export const saveToDevice = null;

async function readText(file) {
  checkFileSize(file.size);
  const bytes = await file.arrayBuffer();
  try {
    // As a stream, so that a file cut off inside its last character is left for the parser to name.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw notUtf8Json(await file.slice(0, 100).text());
  }
}

export function pickFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = () => {
      const [file] = input.files;
      resolve({ name: file.name, readText: () => readText(file) });
    };
    input.oncancel = () => resolve(null);
    input.click();
  });
}
