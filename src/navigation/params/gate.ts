export type GateParams = {
  Gate: undefined;
  VehicleHistory: { isAfterSave?: boolean; plate: string };
  VehicleSearch: undefined;
};
