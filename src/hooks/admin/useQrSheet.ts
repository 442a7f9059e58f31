import { useState } from 'react';

import { useToast } from '@/components/overlays/useToast';
import { getQrSheetPath } from '@/data/services/admin';
import type { Site } from '@/data/services/sites';
import { DownloadError } from '@/device/files';
import { useRuntime } from '@/hooks/app/useRuntime';

interface QrSheet {
  isPreparing: boolean;
  shareSheet: (site: Pick<Site, 'id' | 'name'>) => void;
}

const FILE_NAME = 'watchpost-qr-codes.pdf';

export function useQrSheet(): QrSheet {
  const { device, uploads } = useRuntime();
  const displayToast = useToast();
  const [isPreparing, setIsPreparing] = useState(false);

  async function downloadSheet(siteId: string): Promise<string> {
    const path = getQrSheetPath(siteId);
    try {
      return await device.files.downloadFile(
        uploads.getSource(path),
        FILE_NAME,
      );
    } catch (error) {
      // A download bypasses the HTTP client, which refreshes an expired token.
      if (error instanceof DownloadError && error.status === 401) {
        const source = await uploads.renewSource(path);
        return device.files.downloadFile(source, FILE_NAME);
      }
      throw error;
    }
  }

  async function shareSheet(site: Pick<Site, 'id' | 'name'>): Promise<void> {
    setIsPreparing(true);
    try {
      await device.sharing.shareFile({
        mimeType: 'application/pdf',
        title: `${site.name} QR codes`,
        uri: await downloadSheet(site.id),
      });
    } catch {
      displayToast({
        message:
          "Couldn't get the QR sheet. Check your connection and try again.",
        tone: 'danger',
      });
    }
    setIsPreparing(false);
  }

  return { isPreparing, shareSheet: (site) => void shareSheet(site) };
}
