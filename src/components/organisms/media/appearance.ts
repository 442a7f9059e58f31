import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageIcon from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import Video from 'lucide-react-native/icons/video';

import type { Tone } from '@/assets/theme';
import type { MediaKind } from '@/device/media';
import type { MediaEntry } from '@/hooks/media/mediaEntry';

export interface UploadStatus {
  icon: LucideIcon;
  label: string;
  tone: Tone;
}

export const MEDIA_KIND_ICONS: Record<MediaKind, LucideIcon> = {
  audio: Mic,
  photo: ImageIcon,
  video: Video,
};

/** Null for a draft, which has no upload yet. */
export function getUploadStatus({
  progress,
  state,
}: MediaEntry): UploadStatus | null {
  switch (state) {
    case 'draft':
      return null;
    case 'failed':
      return { icon: CircleAlert, label: 'Failed', tone: 'danger' };
    case 'pending':
      return progress
        ? {
            icon: CloudUpload,
            label: `${Math.floor(progress * 100)}%`,
            tone: 'accent',
          }
        : { icon: Clock, label: 'Pending', tone: 'warning' };
    case 'uploaded':
      return { icon: CloudCheck, label: 'Uploaded', tone: 'success' };
  }
}
