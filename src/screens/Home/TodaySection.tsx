import type { ReactElement } from 'react';

import { SectionLabel } from '@/components/atoms/SectionLabel';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { useTodayRows } from '@/hooks/home/useTodayRows';

export function TodaySection(): ReactElement | null {
  const rows = useTodayRows();
  if (rows.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel label="Today" />
      <RowGroup>
        {rows.map((row) => (
          <ListRow key={row.title} {...row} />
        ))}
      </RowGroup>
    </>
  );
}
