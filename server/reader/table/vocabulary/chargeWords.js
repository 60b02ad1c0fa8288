import { Lexicon, spellAll } from './lexicon.js';

/** Terms that no product's name begins with. */
export const CHARGE_OPENINGS = new Lexicon({
    freight: `freight postage delivery-charge delivery-charges delivery-fee delivery-cost shipping-charge
        shipping-charges shipping-cost shipping-costs shipping-fee shipping-and-handling μεταφορικά έξοδα-αποστολής
        έξοδα-μεταφοράς fracht frachtkosten versandkosten versandpauschale lieferkosten transportkosten
        frais-de-port frais-de-livraison frais-de-transport frais-d'expédition livraison gastos-de-envío
        gastos-de-transporte flete portes-de-envio frete spese-di-trasporto spese-trasporto spese-di-spedizione
        verzendkosten bezorgkosten vrachtkosten koszt-dostawy koszty-dostawy koszt-wysyłki koszty-wysyłki
        koszt-transportu usługa-transportowa przesyłka carriage-charge carriage-paid delivery-surcharge
        shipping-handling packing-and-forwarding κόστος-αποστολής κόστος-μεταφοράς έξοδα-μεταφορικών ναύλος
        frachtpauschale frachtanteil lieferpauschale transportpauschale logistikpauschale anlieferung zustellung
        portokosten participation-transport participation-aux-frais forfait-transport forfait-livraison
        coste-de-envío costo-de-envío fletes despesas-de-envio despesas-de-transporte custos-de-envio
        taxa-de-entrega spese-di-consegna costi-di-spedizione costo-spedizione leveringskosten koszty-transportu
        koszt-przesyłki usługa-kurierska`,
    deposit: `εγγυοδοσία leergut consigne consignes déconsigne fianza vasilhame caução cauzione statiegeld kaucja
        εγγύηση-κενών εγγύηση-φιαλών consignation déconsignation emballages-consignés envases-retornables
        tara-retornável vuoto-a-rendere vuoti-a-rendere leeggoed opakowanie-zwrotne`,
    discount: `έκπτωση skonto remise ristourne escompte descuento dto dcto desconto sconto rabat rabais rappel
        pronto-pago`,
    fee: `surcharge service-charge frais-de éco-participation éco-contribution écotaxe cotis cotisation recargo
        punto-verde ecotasa ecovalor spese contributo eco-contributo imposta-di-bollo opłata round-off rounding-off
        rounding-adjustment minimum-order small-order αντικαταβολή έξοδα τέλος-ανακύκλωσης περιβαλλοντικό-τέλος
        εισφορά εφκ maut éco-part surtaxe supplément-carburant droits-d'accise gastos-de canon-digital despesas
        encargos addebito maggiorazione dopłata`,
});

/** How German and Dutch end the one word that names a charge. */
export const CHARGE_SUFFIXES = {
    deposit: spellAll('pfand'),
    discount: spellAll('rabatt nachlass korting'),
    fee: spellAll('zuschlag gebühr pauschale kosten toeslag heffing bijdrage'),
};

/** Terms that end the name of a charge, as English puts them. */
export const CHARGE_ENDINGS = new Lexicon({
    deposit: 'deposit deposits',
    discount: 'discount rebate',
    fee: 'fee fees surcharge charges levy umsatzsteuer mehrwertsteuer',
});

/** Terms that name a charge only when they stand alone: "Shipping" does, "Shipping box" does not. */
export const CHARGE_NAMES = new Lexicon({
    freight: `shipping delivery carriage courier transport transportation αποστολή μεταφορά versand lieferung porto
        port expédition portes transporte envío trasporto spedizione verzending bezorging vracht dostawa wysyłka
        kurier haulage cartage spedition porte entrega consegna levering`,
    deposit: 'deposit empties crv κενά envases depósito vuoti',
    discount: 'discount allowance coupon voucher promotion gutschein réduction abbuono upust',
    fee: `handling insurance labour labor rounding tax vat gst subtotal εργασία arbeitszeit anfahrt main-d'œuvre
        mano-de-obra mão-de-obra manodopera bollo arrotondamento arbeidsloon robocizna tip gratuity duty excise cgst
        sgst igst rundung versicherung arrondi assurance redondeo seguro arredondamento assicurazione afronding
        verzekering ubezpieczenie zaokrąglenie στρογγυλοποίηση imballo imballaggio embalaje`,
});

/** Words that may stand beside one of `CHARGE_NAMES` without making it a product. */
export const CHARGE_FILLERS = new Set(
    spellAll(`standard express free flat rate ground next day national international sales cost costs charge and und
        et y e en de di via per by packing packaging verpackung emballage dhl dpd ups gls fedex usps tnt post
        working business same overnight saturday tracked signed economy priority local mainland domestic uk service
        royal mail hermes colissimo chronopost seur mrw correos ctt postnl inpost acs elta brt inland ausland
        con corriere participation forfait pauschale anteil`),
);

/** Words that make a charge part of a product's price, as in "Cola incl. deposit". */
export const INCLUSIONS = new Set(
    spellAll('incl including excl excluding plus with without no after inkl zzgl abzgl dont'),
);
