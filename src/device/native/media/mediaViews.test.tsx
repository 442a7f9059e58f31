import { render, screen } from '@testing-library/react-native';
import { createRef, useImperativeHandle, type Ref } from 'react';
import { Image } from 'react-native';
import Video from 'react-native-video';

import type { AudioPlayerHandle } from '../../media';
import { MediaImage } from './MediaImage';
import { AudioPlayer, VideoPlayer } from './players';

const mockPlayer = { pause: jest.fn(), seek: jest.fn() };

function MockVideo({ ref }: { ref?: Ref<typeof mockPlayer> }) {
  useImperativeHandle(ref, () => mockPlayer);
  return null;
}

jest.mock('react-native-video', () => MockVideo);

const SOURCE = {
  headers: { Authorization: 'Bearer token' },
  uri: 'https://watchpost.example/media/1',
};

function renderAudioPlayer() {
  const props = {
    onEnd: jest.fn(),
    onError: jest.fn(),
    onProgress: jest.fn(),
    ref: createRef<AudioPlayerHandle>(),
  };
  render(<AudioPlayer {...props} isPlaying source={SOURCE} />);
  return { ...props, video: screen.UNSAFE_getByType(Video).props };
}

beforeEach(() => jest.clearAllMocks());

test("passes an image's headers in the form that Android reads", () => {
  render(<MediaImage fit="cover" label="Photo" source={SOURCE} />);

  expect(screen.UNSAFE_getByType(Image).props.source).toEqual([SOURCE]);
});

test('plays a video with its headers and the system controls', () => {
  render(<VideoPlayer onError={jest.fn()} source={SOURCE} />);

  expect(screen.UNSAFE_getByType(Video).props).toMatchObject({
    controls: true,
    source: SOURCE,
  });
});

test('leaves the audio session to the recorder', () => {
  expect(renderAudioPlayer().video.disableAudioSessionManagement).toBe(true);
});

test('reports audio progress in milliseconds', () => {
  const { onProgress, video } = renderAudioPlayer();

  video.onProgress({ currentTime: 1.5 });

  expect(onProgress).toHaveBeenCalledWith(1_500);
});

test('seeks in seconds', () => {
  renderAudioPlayer().ref.current?.seekTo(2_500);

  expect(mockPlayer.seek).toHaveBeenCalledWith(2.5);
});

test('rewinds audio at its end', () => {
  const { onEnd, video } = renderAudioPlayer();

  video.onEnd();

  expect(mockPlayer.seek).toHaveBeenCalledWith(0);
  expect(onEnd).toHaveBeenCalled();
});
