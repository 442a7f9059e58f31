export type AccountParams = {
  ChangePassword: undefined;
  Guide: undefined;
  Home: undefined;
  Outbox: undefined;
  Readiness: undefined;
  Settings: undefined;
};
