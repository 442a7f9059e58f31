export { extractPlate } from './plateReading/extractPlate';
export { normalizePlate } from './plateReading/plateText';
