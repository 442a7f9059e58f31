import type { Visitor, VisitorTab } from '@/data/services/visitors';

export type VisitorParams = {
  NewVisitor: { isWalkIn?: boolean; siteId?: string } | undefined;
  OwnVisitors: undefined;
  /** `summary` is shown until the detail loads, and offline. */
  VisitorDetail: { summary?: Visitor; visitorId: string };
  VisitorHistory: { siteId: string };
  Visitors: { tab: VisitorTab } | undefined;
};
