/** The columns of a product list, under the names that the server gives them. */
export const COLUMNS = [
    { field: 'code', label: 'Code', icon: 'pricetag', detail: 'As on the supplier’s invoice' },
    { field: 'description', label: 'Description', icon: 'text', detail: 'The product’s name' },
    { field: 'barcode', label: 'Barcode', icon: 'barcode', detail: 'Of a single item' },
    { field: 'supplier', label: 'Supplier' },
    { field: 'boxBarcode', label: 'Box barcode' },
    { field: 'pieces', label: 'Pieces per box' },
];
