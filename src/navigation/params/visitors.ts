export type VisitorParams = {
  Visitors: undefined;
  VisitorDetail: { visitorId: string };
};
