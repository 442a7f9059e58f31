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
        // Android sends `headers` only from a source in an array.
        source={[source]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
