import { Lexicon, spellAll } from './lexicon.js';

/** Terms that no product's name begins with. */
export const CHARGE_OPENINGS = new Lexicon({
    freight: `freight postage delivery-charge delivery-charges delivery-fee delivery-cost shipping-charge
        shipping-charges shipping-cost shipping-costs shipping-fee shipping-and-handling μεταφορικά
        έξοδα-αποστολής έξοδα-μεταφοράς fracht frachtkosten versandkosten versandpauschale lieferkosten
        transportkosten frais-de-port frais-de-livraison frais-de-transport frais-d'expédition livraison
        gastos-de-envío gastos-de-transporte flete portes-de-envio frete spese-di-trasporto spese-trasporto
        spese-di-spedizione verzendkosten bezorgkosten vrachtkosten koszt-dostawy koszty-dostawy koszt-wysyłki
        koszty-wysyłki koszt-transportu usługa-transportowa przesyłka`,
    deposit: `εγγυοδοσία pfand leergut leergutpfand flaschenpfand kistenpfand einwegpfand mehrwegpfand consigne
        consignes déconsigne fianza vasilhame caução cauzione statiegeld kaucja`,
    discount:
        'έκπτωση rabatt nachlass skonto remise ristourne escompte descuento dto dcto desconto sconto korting rabat',
    fee: `surcharge service-charge zuschlag gebühr mindermengenzuschlag bearbeitungsgebühr verpackungskosten frais-de
        éco-participation éco-contribution écotaxe cotis cotisation recargo punto-verde ecotasa ecovalor spese
        contributo imposta-di-bollo toeslag administratiekosten thuiskopieheffing opłata`,
});

/** Terms that end the name of a charge, as English puts them. */
export const CHARGE_ENDINGS = new Lexicon({
    deposit: 'deposit deposits',
    discount: 'discount rebate',
    fee: 'fee fees surcharge charges levy',
});

/** Terms that name a charge only when they stand alone: "Shipping" does, "Shipping box" does not. */
export const CHARGE_NAMES = new Lexicon({
    freight: `shipping delivery carriage courier transport transportation αποστολή μεταφορά versand lieferung porto
        port expédition portes transporte envío trasporto spedizione verzending bezorging vracht dostawa wysyłka
        kurier`,
    deposit: 'deposit empties crv κενά envases depósito vuoti',
    discount: 'discount allowance coupon voucher promotion gutschein réduction abbuono upust',
    fee: `handling insurance labour labor rounding tax vat gst subtotal εργασία arbeitszeit anfahrt main-d'œuvre
        mano-de-obra mão-de-obra manodopera bollo arrotondamento arbeidsloon robocizna`,
});

/** Words that may stand beside one of `CHARGE_NAMES` without making it a product. */
export const CHARGE_FILLERS = new Set(
    spellAll(`standard express free flat rate ground next day national international sales cost costs charge and und
        et y e en de di via per by packing packaging verpackung emballage dhl dpd ups gls fedex usps tnt post`),
);

/** Words that make a charge part of a product's price, as in "Cola incl. deposit". */
export const INCLUSIONS = new Set(
    spellAll('incl including excl excluding plus with without no after inkl zzgl abzgl dont'),
);
