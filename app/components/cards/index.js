export { Card } from './Card.js';
export { CardSlice } from './CardSlice.js';
export { FigureCard } from './FigureCard.js';
export { IconRow } from './IconRow.js';
export { RowGroup } from './RowGroup.js';
