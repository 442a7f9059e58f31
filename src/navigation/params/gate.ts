export type GateParams = {
  Gate: undefined;
  VehicleSearch: undefined;
};
