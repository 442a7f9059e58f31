import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_LABEL_FONT_SCALE, spacing } from '@/assets/theme';
import { Icon } from '@/components/atoms/Icon';
import { IconButton } from '@/components/atoms/IconButton';
import { Input, type InputProps } from '@/components/atoms/Input';

interface SearchFieldProps extends InputProps {
  onChangeText: (text: string) => void;
  value: string;
}

const MAX_QUERY_LENGTH = 100;

export function SearchField(props: SearchFieldProps): ReactElement {
  const { label, onChangeText, value } = props;
  return (
    <Input
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <View style={styles.icon}>
          <Icon color="textSecondary" icon={Search} />
        </View>
      }
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      maxLength={MAX_QUERY_LENGTH}
      placeholder={label}
      role="searchbox"
      trailing={
        value !== '' && (
          <IconButton
            color="textSecondary"
            icon={X}
            label="Clear search"
            onPress={() => {
              onChangeText('');
            }}
            size={20}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: spacing.md },
});
