export { DeliveryGate } from './DeliveryGate.js';
export { DeliveryList } from './DeliveryList.js';
export { DeliveryRow, routeOf } from './DeliveryRow.js';
export { NoDeliveries } from './NoDeliveries.js';
export { UnitProgress } from './UnitProgress.js';
