export type MusterParams = {
  Musters: undefined;
  MusterDetail: { musterId: string };
};
