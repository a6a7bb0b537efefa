import { reportShareError } from './share-text';
import type { SharedFile } from './shared-file';

/** Opens the browser's share sheet, or downloads the file where that takes no files. */
export async function shareFile(shared: SharedFile) {
  const content = 'text' in shared ? shared.text : await (await fetch(shared.uri)).blob();
  const file = new File([content], shared.name, { type: shared.mimeType });
  if ('canShare' in navigator && navigator.canShare({ files: [file] })) {
    return navigator.share({ files: [file] }).catch(reportShareError);
  }
  const link = Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(file),
    download: file.name,
  });
  link.click();
  URL.revokeObjectURL(link.href);
}
