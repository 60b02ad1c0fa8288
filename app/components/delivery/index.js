export { DeliveryGate } from './DeliveryGate.js';
export { DeliveryList } from './DeliveryList.js';
export { routeOf } from './DeliveryRow.js';
export { NoDeliveries } from './NoDeliveries.js';
export { RepeatNotice } from './RepeatNotice.js';
