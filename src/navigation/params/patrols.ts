export type PatrolParams = {
  Patrols: undefined;
  PatrolRun: { runId: string };
};
