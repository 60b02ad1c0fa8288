export const productName = (product) => product?.description ?? 'Product not on this phone yet';

/** "A-204 · Olive Grove Foods" */
export const productOrigin = (catalogue, product) =>
    [product?.code, catalogue.supplier(product?.supplierId)?.name].filter(Boolean).join(' · ');

/** "12 × Thyme honey" */
export const boxContent = (catalogue, { piecesPerBox, productId }) =>
    `${piecesPerBox} × ${productName(catalogue.product(productId))}`;

export const overwriteQuestion = (before, after) => ({
    title: 'Overwrite this box link?',
    message: `This code stands for ${before}. It will stand for ${after} on every phone.`,
    confirmLabel: 'Overwrite',
    icon: 'cube',
});
