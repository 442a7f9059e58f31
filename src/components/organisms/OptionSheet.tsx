import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { Divider } from '@/components/atoms/Divider';
import { EmptyState } from '@/components/molecules/EmptyState';
import type { ChoiceProps } from '@/components/molecules/option';
import { RadioRow } from '@/components/molecules/RadioRow';
import { SearchField } from '@/components/molecules/SearchField';

import { BottomSheet } from './BottomSheet';

interface OptionSheetProps<Value extends string> extends ChoiceProps<Value> {
  emptyHint?: string;
  isOpen: boolean;
  /** Defaults to true for a long list. */
  isSearchable?: boolean;
  onClose: () => void;
}

const MIN_SEARCHABLE_OPTION_COUNT = 7;

export function OptionSheet<Value extends string>({
  emptyHint = 'There is nothing to choose from yet.',
  isOpen,
  label,
  onChange,
  onClose,
  options,
  isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT,
  value,
}: OptionSheetProps<Value>): ReactElement {
  const [query, setQuery] = useState('');
  const searchText = query.trim().toLowerCase();
  const matches = options.filter((option) =>
    option.label.toLowerCase().includes(searchText),
  );

  function closeSheet(): void {
    setQuery('');
    onClose();
  }

  return (
    <BottomSheet
      actions={<Button label="Cancel" onPress={closeSheet} variant="outline" />}
      isOpen={isOpen}
      isScrollable={false}
      onClose={closeSheet}
      title={label}
    >
      {isSearchable && (
        <SearchField label="Search" onChangeText={setQuery} value={query} />
      )}
      {/* FlatList, because FlashList cannot size itself to its content. */}
      <FlatList
        aria-label={label}
        data={matches}
        ItemSeparatorComponent={Divider}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(option) => option.value}
        ListEmptyComponent={
          <EmptyState
            hint={
              searchText
                ? 'Check the spelling, or try fewer letters.'
                : emptyHint
            }
            icon={SearchX}
            title="Nothing found"
            tone="neutral"
          />
        }
        renderItem={({ item }) => (
          <RadioRow
            isSelected={item.value === value}
            onPress={() => {
              closeSheet();
              onChange(item.value);
            }}
            option={item}
          />
        )}
        role="radiogroup"
        style={styles.list}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
});
