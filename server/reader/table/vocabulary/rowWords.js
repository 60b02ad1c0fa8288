import { Lexicon, spellAll } from './lexicon.js';

// Words that begin a row which is no item: a sum, a note on an item, or the title of a list of returns.
// Those for `free` stand in place of a price.
export const ROW_WORDS = new Lexicon({
    total: `total totals totale totali totaal totaux totais totales subtotal subtotale subtotaal sous-total
        grand-total net-total invoice-total order-total goods-total merchandise-total net-amount amount-due
        balance-due invoice-amount items item-count no-of-items number-of-items σύνολο σύνολα συνολική γενικό-σύνολο
        μερικό-σύνολο καθαρή-αξία αρχική-αξία πληρωτέο summe zwischensumme gesamt gesamtsumme gesamtbetrag
        gesamtpreis nettobetrag nettosumme nettowert warenwert endbetrag endsumme rechnungsbetrag rechnungssumme
        positionssumme zu-zahlen net-à-payer montant-total montant-ht base-imponible importe-total suma valor-total
        qtd-total valor-a-pagar imponibile te-betalen totaalbedrag razem ogółem łącznie do-zapłaty gesamtgewicht
        gesamtmenge gesamtanzahl poids-total peso-total totaalgewicht amount-payable amount-paid net-value
        goods-value nett-total gross-total gross-amount taxable-amount taxable-value τελική-αξία τελικό-σύνολο
        αξία-προ-έκπτωσης υποσύνολο summen bruttobetrag bruttosumme zahlbetrag nettowarenwert gesamtwert gesamtnetto
        auftragswert montant-ttc montant-net net-ht net-commercial base-ht importe-neto importe-bruto neto-gravado
        monto-neto monto-total total-a-pagar mercadoria-serviços valor-líquido netto-a-pagare netto-merce
        factuurbedrag factuurtotaal eindtotaal wartość-netto wartość-brutto podsumowanie sumas
        sprzedaż-opodatkowana sprzed-opod sprzedaż-opod sp-op`,
    carried: `carried-forward brought-forward carry-over balance-forward page-total continued σε-μεταφορά
        από-μεταφορά εκ-μεταφοράς übertrag à-reporter report suma-y-sigue suma-anterior a-transportar transportado
        a-riportare riporto transporteren do-przeniesienia z-przeniesienia carry-forward balance-bf balance-cf
        running-total seitensumme seitenübertrag vortrag übertrag-von sous-total-à-reporter transporte-anterior
        over-te-brengen overgebracht przeniesienie`,
    note: `lot batch serial sn expiry exp best-before use-by delivery-note delivery-date order your-order po
        tracking carrier country-of-origin hs hsn tariff discount gross-price net-price παρτίδα λήξη δελτίο έκπτωση
        charge mhd seriennummer lieferschein lieferung auftrag bestellung ursprungsland herkunftsland
        zolltarifnummer rabatt artikelrabatt bruttopreis abschlag verpackung dlc dluo ddm bl bon-de-livraison
        commande remise prix-au dont lote cad caducidad albarán nº-albarán pedido descuento validade guia-de-remessa
        desconto lotto scadenza ddt rif ordine tipo-dato sconto partij tht pakbon serienummer korting ordernr
        ordernummer auftragsnr auftragsnummer lieferscheinnr partia wz rabat gross-weight net-weight bruttogewicht
        nettogewicht poids-brut poids-net peso-bruto peso-neto peso-lordo peso-netto lots bbd bbe expires
        expiry-date mfg-date sell-by serial-no commodity-code customs-code sales-order purchase-order customer-po
        your-ref our-ref packing-slip despatch-note ημερομηνία ημ-λήξης προέλευση χώρα-προέλευσης σχετικό παραγγελία
        chargen chargennummer chargennr seriennr mindestens-haltbar lieferdatum liefertermin leistungsdatum
        ihre-bestellung ihr-auftrag unser-auftrag warennummer stat-warennr zolltarif ursprung herkunft n°-de-lot
        n°-lot n°-de-série numéro-de-série numéro-de-lot votre-commande pays-d'origine date-de-livraison
        code-douanier nº-lote nº-serie vencimiento consumo-preferente su-pedido país-de-origen pedimento remito
        val-aprox encomenda v-encomenda scad matricola vs-ordine ns-ordine documento-di-trasporto lotnummer
        batchnummer uw-order uw-referentie leverdatum land-van-herkomst nr-partii nr-serii data-ważności
        termin-ważności zamówienie kraj-pochodzenia cod-tipo alb delivery-of delivered-on shipment livraison entrega
        consegna levering dostawa παράδοση`,
    free: `free foc no-charge δώρο δωρεάν gratis kostenlos ohne-berechnung naturalrabatt gratuit offert offerte
        sin-cargo s-cargo regalo obsequio oferta brinde omaggio sconto-merce sc-merce free-of-charge complimentary
        included inklusive kostenfrei offerts inclus sans-frais incluido bonificado bonificação incluso inbegrepen
        bezpłatnie χωρίς-χρέωση`,
    outstanding: `backorder backorders backordered to-follow not-yet-delivered remaining-quantities outstanding
        noch-zu-liefern rückstand rückstände nachlieferung reliquat reliquats reste-à-livrer pendiente pendientes
        nalevering out-of-stock not-shipped not-delivered not-supplied unavailable short-shipped σε-εκκρεμότητα
        εκκρεμότητες ελλείψεις offene-positionen nicht-lieferbar nicht-geliefert fehlartikel restmengen manquants
        rupture ruptures non-livré non-livrés indisponibles no-servido no-servidos faltas faltantes pendentes
        em-falta por-entregar da-consegnare da-evadere inevasi mancanti non-disponibili naleveringen niet-geleverd
        niet-leverbaar nog-te-leveren braki niezrealizowane do-realizacji`,
    returns: `returns returned return credits επιστροφές επιστροφή retouren retoure rückgabe rücknahme
        leergutrückgabe leergutrücknahme retours retour reprise reprises devoluciones devolución devoluções
        devolução resi reso zwroty zwrot επιστρεφόμενα rücknahmen rücklieferung rückgaben retournés déconsignes
        devueltos abonos devolvidos geretourneerd retourgoederen zwrócone`,
});

/** The titles of papers that have figures in rows, though no goods come with them. */
export const OTHER_PAPERS = new Lexicon({
    payslip: `payslip pay-slip pay-stub earnings-statement μισθοδοσία απόδειξη-μισθοδοσίας lohnabrechnung
        gehaltsabrechnung entgeltabrechnung bulletin-de-paie bulletin-de-salaire fiche-de-paie nómina recibo-de-salarios
        recibo-de-vencimento folha-de-vencimento holerite busta-paga cedolino loonstrook salarisspecificatie lista-płac`,
    statement: `bank-statement account-statement statement-of-account κίνηση-λογαριασμού kontoauszug relevé-de-compte
        extracto-de-cuenta estado-de-cuenta extrato-de-conta estratto-conto rekeningafschrift wyciąg-bankowy`,
    priceList: `price-list τιμοκατάλογος preisliste liste-de-prix lista-de-precios tabela-de-preços listino-prezzi
        prijslijst cennik`,
});

/** Words of the sentences that say how or when to pay. */
export const PAYMENT_WORDS = new Set(
    spellAll(`pay payable payment paid due remit iban πληρωμή πληρωμής πληρωτέο εξόφληση κατάθεση zahlbar zahlung zahlen
        bezahlt überweisen überweisung skonto fällig abzug konto payer paiement règlement régler virement échéance acompte pagar pago
        pagado pagadero transferencia vencimiento pagamento vencimento pagare pagato bonifico betalen betaling betaald
        overmaken zapłaty zapłacono płatność płatności przelew`),
);
