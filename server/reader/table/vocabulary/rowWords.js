import { Lexicon } from './lexicon.js';

// Words that begin a row which is no item: a sum, a note on an item, or the title of a list of returns.
// Those for `free` stand in place of a price.
export const ROW_WORDS = new Lexicon({
    total: `total totals totale totali totaal totaux totais totales subtotal subtotale subtotaal sous-total grand-total
        net-total invoice-total order-total goods-total merchandise-total net-amount amount-due balance-due
        invoice-amount items item-count no-of-items number-of-items σύνολο σύνολα συνολική γενικό-σύνολο μερικό-σύνολο καθαρή-αξία αρχική-αξία πληρωτέο summe
        zwischensumme gesamt gesamtsumme gesamtbetrag gesamtpreis nettobetrag nettosumme nettowert warenwert
        endbetrag endsumme rechnungsbetrag rechnungssumme positionssumme zu-zahlen net-à-payer montant-total
        montant-ht base-imponible importe-total suma valor-total qtd-total valor-a-pagar imponibile te-betalen totaalbedrag
        razem ogółem łącznie do-zapłaty gesamtgewicht gesamtmenge gesamtanzahl poids-total peso-total totaalgewicht`,
    carried: `carried-forward brought-forward carry-over balance-forward page-total continued σε-μεταφορά από-μεταφορά
        εκ-μεταφοράς übertrag à-reporter report suma-y-sigue suma-anterior a-transportar transportado a-riportare
        riporto transporteren do-przeniesienia z-przeniesienia`,
    note: `lot batch serial sn expiry exp best-before use-by delivery-note delivery-date order your-order po tracking carrier
        country-of-origin hs hsn tariff discount gross-price net-price παρτίδα λήξη δελτίο έκπτωση charge mhd
        seriennummer lieferschein lieferung auftrag bestellung ursprungsland herkunftsland zolltarifnummer rabatt
        artikelrabatt bruttopreis abschlag verpackung dlc dluo ddm bl bon-de-livraison commande remise prix-au dont
        lote cad caducidad albarán nº-albarán pedido descuento validade guia-de-remessa desconto lotto scadenza ddt
        rif ordine tipo-dato sconto partij tht pakbon serienummer korting ordernr ordernummer auftragsnr
        auftragsnummer lieferscheinnr partia wz rabat gross-weight net-weight bruttogewicht nettogewicht
        poids-brut poids-net peso-bruto peso-neto peso-lordo peso-netto`,
    free: `free foc no-charge δώρο δωρεάν gratis kostenlos ohne-berechnung naturalrabatt gratuit offert offerte sin-cargo
        s-cargo regalo obsequio oferta brinde omaggio sconto-merce sc-merce`,
    outstanding: `backorder backorders backordered back-order back-orders to-follow not-yet-delivered
        remaining-quantities outstanding noch-zu-liefern rückstand rückstände nachlieferung reliquat reliquats
        reste-à-livrer pendiente pendientes nalevering`,
    returns: `returns returned return credits επιστροφές επιστροφή retouren retoure rückgabe rücknahme
        leergutrückgabe leergutrücknahme retours retour reprise reprises devoluciones devolución devoluções devolução resi reso zwroty zwrot`,
});
