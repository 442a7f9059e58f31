export type AdminParams = {
  Admin: undefined;
};
