import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { Divider } from '@/components/atoms/Divider';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ErrorState } from '@/components/molecules/ErrorState';
import { ListSkeleton } from '@/components/molecules/ListSkeleton';
import type { ChoiceProps } from '@/components/molecules/option';
import { RadioRow } from '@/components/molecules/RadioRow';
import { SearchField } from '@/components/molecules/SearchField';

import { BottomSheet } from './BottomSheet';

/** For options that the server searches, because there are too many to load. */
export interface RemoteSearch {
  errorMessage?: string;
  isLoading: boolean;
  onRetry: () => void;
  onSearch: (query: string) => void;
}

interface OptionSheetProps<Value extends string> extends ChoiceProps<Value> {
  emptyHint?: string;
  isOpen: boolean;
  /** Defaults to true for a long list. */
  isSearchable?: boolean;
  onClose: () => void;
  remoteSearch?: RemoteSearch;
}

const MIN_SEARCHABLE_OPTION_COUNT = 7;

export function OptionSheet<Value extends string>({
  emptyHint = 'There is nothing to choose from yet.',
  isOpen,
  label,
  onChange,
  onClose,
  options,
  remoteSearch,
  isSearchable = remoteSearch !== undefined ||
    options.length >= MIN_SEARCHABLE_OPTION_COUNT,
  value,
}: OptionSheetProps<Value>): ReactElement {
  const [query, setQuery] = useState('');
  const searchText = query.trim().toLowerCase();
  const matches = remoteSearch
    ? options
    : options.filter((option) =>
        option.label.toLowerCase().includes(searchText),
      );

  function changeQuery(text: string): void {
    setQuery(text);
    remoteSearch?.onSearch(text.trim());
  }

  function renderEmptyContent(): ReactElement {
    if (remoteSearch?.isLoading) {
      return <ListSkeleton rowCount={3} />;
    }
    if (remoteSearch?.errorMessage !== undefined) {
      return (
        <ErrorState
          message={remoteSearch.errorMessage}
          onRetry={remoteSearch.onRetry}
        />
      );
    }
    return (
      <EmptyState
        hint={
          searchText ? 'Check the spelling, or try fewer letters.' : emptyHint
        }
        icon={SearchX}
        title="Nothing found"
        tone="neutral"
      />
    );
  }

  function closeSheet(): void {
    changeQuery('');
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
        <SearchField label="Search" onChangeText={changeQuery} value={query} />
      )}
      {/* FlatList, because FlashList cannot size itself to its content. */}
      <FlatList
        aria-label={label}
        data={remoteSearch?.errorMessage === undefined ? matches : []}
        ItemSeparatorComponent={Divider}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(option) => option.value}
        ListEmptyComponent={renderEmptyContent()}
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
