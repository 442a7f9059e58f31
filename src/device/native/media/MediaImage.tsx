import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { MediaImageProps } from '../../media';

export function MediaImage({
  fit,
  label,
  onError,
  onLoad,
  source,
  style,
}: MediaImageProps): ReactElement {
  return (
    <View style={[styles.frame, style]}>
      <Image
        alt={label}
        onError={() => onError?.()}
        onLoad={() => onLoad?.()}
        resizeMode={fit}
        // `reload` bypasses the disk cache. Android sends headers only from an array.
        source={[{ ...source, cache: 'reload' }]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
