/** For each supplier, one map by product code and one by barcode. Their keys stay short, which saves much memory. */
export class SupplierMaps {
    #maps = new Map();

    of(supplierId) {
        if (!this.#maps.has(supplierId)) {
            this.#maps.set(supplierId, { byCode: new Map(), byBarcode: new Map() });
        }
        return this.#maps.get(supplierId);
    }
}
