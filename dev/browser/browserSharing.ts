import type { Sharing } from '../../mobile/services/sharing/sharing';

/** Downloads the file in place of opening a share sheet. */
export const browserSharing: Sharing = {
  async shareFile({ uri, fileName }) {
    downloadFile(uri, fileName);
  },
  async shareTextFile({ text, fileName, mimeType }) {
    downloadFile(URL.createObjectURL(new Blob([text], { type: mimeType })), fileName);
  },
};

function downloadFile(uri: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
}
