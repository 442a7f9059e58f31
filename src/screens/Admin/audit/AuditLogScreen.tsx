import type { LucideIcon } from 'lucide-react-native';
import FileUp from 'lucide-react-native/icons/file-up';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import type { Tone } from '@/assets/theme';
import { ChipRow } from '@/components/molecules/ChipRow';
import { GroupedRow } from '@/components/molecules/GroupedRow';
import { ListRow } from '@/components/molecules/ListRow';
import type { Option } from '@/components/molecules/option';
import { ListScreen } from '@/components/templates/ListScreen';
import { describeAuditEntry } from '@/data/labels/admin';
import {
  adminApi,
  type AuditEntry,
  type AuditFilter,
} from '@/data/services/admin';
import { useNow } from '@/hooks/app/useNow';
import { usePagedQuery } from '@/hooks/data/usePagedQuery';
import type { ScreenProps } from '@/navigation/types';
import { formatRelativeTime } from '@/utils/time';

import { AuditEntrySheet } from './AuditEntrySheet';

type Category = '' | NonNullable<AuditFilter['category']>;

const CATEGORY_OPTIONS: Option<Category>[] = [
  { label: 'Everything', value: '' },
  { label: 'Changes', value: 'changes' },
  { label: 'Sign-ins', value: 'sign_ins' },
];

const APPEARANCES: Record<
  AuditEntry['action'],
  { icon: LucideIcon; tone: Tone }
> = {
  archived: { icon: Trash, tone: 'danger' },
  code_replaced: { icon: RefreshCw, tone: 'warning' },
  created: { icon: Plus, tone: 'success' },
  deleted: { icon: Trash, tone: 'danger' },
  imported: { icon: FileUp, tone: 'success' },
  password_changed: { icon: KeyRound, tone: 'neutral' },
  password_reset: { icon: KeyRound, tone: 'warning' },
  signed_in: { icon: LogIn, tone: 'neutral' },
  signed_out_by_admin: { icon: LogOut, tone: 'warning' },
  updated: { icon: Pencil, tone: 'accent' },
};

export function AuditLogScreen({
  route,
}: ScreenProps<'AuditLog'>): ReactElement {
  const { subjectId } = route.params;
  const now = useNow();
  const [category, setCategory] = useState<Category>('');
  const [openEntry, setOpenEntry] = useState<AuditEntry>();
  const { items, state } = usePagedQuery(
    adminApi.useGetAuditEntriesInfiniteQuery({
      category: category || undefined,
      subjectId,
    }),
  );
  return (
    <>
      <ListScreen
        empty={{
          hint: 'Admin changes and sign-ins appear here. Nobody can edit or remove them.',
          icon: ScrollText,
          title: 'Nothing recorded yet',
        }}
        isGrouped
        items={items}
        keyExtractor={(entry) => entry.id}
        listHeader={
          subjectId === undefined && (
            <ChipRow
              label="Show"
              onChange={setCategory}
              options={CATEGORY_OPTIONS}
              value={category}
            />
          )
        }
        renderItem={({ index, item }) => (
          <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
            <ListRow
              onPress={() => setOpenEntry(item)}
              subtitle={`${describeAuditEntry(item)}\n${formatRelativeTime(item.at, now)}`}
              title={item.subjectName}
              {...APPEARANCES[item.action]}
            />
          </GroupedRow>
        )}
        title={subjectId ? 'History' : 'Audit log'}
        {...state}
      />
      {openEntry && (
        <AuditEntrySheet
          entry={openEntry}
          onClose={() => setOpenEntry(undefined)}
        />
      )}
    </>
  );
}
