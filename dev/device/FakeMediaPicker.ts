import type { CapturedMedia, MediaPicker, PickRequest } from '@/device/media';

import { createSampleMedia } from './sampleMedia';

type PickedItem = Partial<CapturedMedia> & Pick<CapturedMedia, 'kind'>;

export class FakeMediaPicker implements MediaPicker {
  isFailing = false;
  /**
   * The next pick only, completed from the samples. An empty array is a cancel,
   * and null is one sample of the requested kind.
   */
  nextItems: PickedItem[] | null = null;
  readonly requests: PickRequest[] = [];

  async createVideoThumbnail(_videoUri: string): Promise<string> {
    return createSampleMedia('photo').uri;
  }

  async pickMedia(request: PickRequest): Promise<CapturedMedia[]> {
    this.requests.push(request);
    if (this.isFailing) {
      throw new Error('Cannot pick media: isFailing is true.');
    }
    const items = this.nextItems ?? [
      { kind: request.kind === 'video' ? 'video' : 'photo' },
    ];
    this.nextItems = null;
    return items.map((item) => createSampleMedia(item.kind, item));
  }
}
