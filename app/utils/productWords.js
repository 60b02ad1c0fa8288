export const productName = (product) => product?.description ?? 'Product not on this phone yet';

/** "A-204 · Olive Grove Foods" */
export const productOrigin = (catalogue, product) =>
    [product?.code, catalogue.supplier(product?.supplierId)?.name].filter(Boolean).join(' · ');
