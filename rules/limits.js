/** Every size that the app and the server both hold input to. */
export const LIMITS = Object.freeze({
    quantity: 999_999,
    piecesPerBox: { min: 2, max: 9999 },
    descriptionLength: 200,
    nameLength: 200,
    codeLength: 64,
    invoiceNumberLength: 64,
    vatLength: 32,
    noteLength: 500,
    scanLength: 512,
    invoiceQrLength: 8192,
    linesPerReceipt: 5000,
    eventsPerUpload: 500,
    barcodesPerProduct: 50,
    photosPerInvoice: 5,
    photoLongEdge: 2000,
    fileBytes: 10 * 1024 * 1024,
    pdfPages: 20,
    productListBytes: 25 * 1024 * 1024,
    productListRows: 200_000,
});

/** A read line with less confidence than this is highlighted for checking. */
export const TRUSTED_CONFIDENCE = 0.8;
