import type { Sharing } from '../../mobile/services/sharing/sharing';

export interface FakeSharing extends Sharing {
  sharedFiles: Parameters<Sharing['shareFile']>[0][];
  sharedTextFiles: Parameters<Sharing['shareTextFile']>[0][];
}

export function createFakeSharing(): FakeSharing {
  const sharedFiles: FakeSharing['sharedFiles'] = [];
  const sharedTextFiles: FakeSharing['sharedTextFiles'] = [];

  return {
    async shareFile(file) {
      sharedFiles.push(file);
    },
    async shareTextFile(file) {
      sharedTextFiles.push(file);
    },
    sharedFiles,
    sharedTextFiles,
  };
}
