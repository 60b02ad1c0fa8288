import { Lexicon } from './lexicon.js';

// The words that column headings are made of, by meaning, in English, Greek, German, French, Spanish,
// Portuguese, Italian, Dutch and Polish. headings/roles.js says how meanings combine.
export const HEADING_WORDS = new Lexicon({
    quantity: `quantity quantities qty qnty qnt qtty quan qt oty count ποσότητα ποσότης ποσοτ ποσ ποστα menge mge
        anzahl anz quantité quantités qté qtés nombre-de nb nbre nbr cantidad cant cdad ctd ctdad cantd quantitat
        quantidade quant qtd qtde qtdade qde quantità qtà aantal aant hoeveelheid hoev ilość liczba quty ποσότητες
        ποστης mengen mng cantidades quantidades qtds qtdes aantallen ilości il`,
    shipped: `shipped ship shp shpd delivered deliv dlvd supplied despatched dispatched sent invoiced billed picked
        received παράδοση παραδοθείσα geliefert gelief liefermenge berechnet livré livrée livrés livrées liv
        facturée expédiée servido servida servidas serv entregado entregada entregadas enviado enviada facturada
        entregue fornecida faturada consegnata consegnato spedita evasa geleverd wydano wydana dostarczono shipd
        delv delvd dlv del-qty qty-del delivery-qty delivery-quantity inv-qty qty-inv issued packed loaded filled
        fulfilled supply desp despatch dispatch actual this-shipment this-delivery παραδ παραδόθηκε παραδόθηκαν
        παραδοτέα εκτελεσθείσα απεσταλμένη τιμολογηθείσα ist istmenge ausgeliefert versandt versendet kommissioniert
        fakturiert livr expédié expédiés expédiées servie servies facturé préparée envoyée reçue despachado
        despachada suministrado suministrada remitida surtida recibida entreg enviadas facturado entregues expedida
        expedido atendida fornecido consegnati consegn spedito sped evaso fatturata gelev verzonden gefactureerd
        uitgeleverd dostarczona wysłana wysłano zrealizowana zrealizowano wydane gel`,
    ordered: `ordered order ord ordr requested παραγγελία παραγγελθείσα bestellt bestell best commandé commandée
        commandés cdée cde cmd pedido pedida pedidas solicitada encomendado encomendada ordinata ordinato besteld
        zamówiono zamówiona ordd required reqd req παραγγ παραγγέλθηκαν soll sollmenge beauftragt commandées
        demandée ped solicitado ordenada encomenda encom ordinati richiesta gevraagd zamówione zam zadysponowana
        żądana auftragsmenge`,
    outstanding: `backorder backordered back-ord bo bko to-follow outstanding remaining balance pending υπόλοιπο
        rückstand offen rest reliquat reste reste-à-livrer pendiente pdte pendente residuo residua nalevering nog
        pozostało owed owing short shortage shorted missing backlog open-qty qty-due εκκρεμεί εκκρεμής fehlmenge
        nachlieferung ausstehend rückst restant manquant solde faltante falta saldo da-evadere da-consegnare
        mancante manco resterend openstaand te-leveren pozostała brak`,
    free: `free foc bonus δώρο gratis gratuit offert regalo omaggio δωρεάν δώρα naturalrabatt gratuits gratuité
        offerts sin-cargo obsequio bonificada oferta omaggi`,
    pieces: `pieces pcs units eaches splits singles τεμάχια τεμ τμχ stück stk stck stückzahl einheiten unités uvc
        unidades uds unds piezas pzas unitats peças pezzi pz capi stuks eenheden sztuk szt bottles φιάλες flaschen
        bouteilles cols botellas garrafas bottiglie flessen butelki piece pce nos loose btls pairs τεμάχιο paar
        paires pares paia sztuki btl piante plants pflanzen plantas stems steli tallos tiges stelen copies exemplare
        exemplaires ejemplares`,
    cases: `cases case cs cartons carton ctn ctns boxes box packages pkgs κιβώτια κιβώτιο κιβ kolli karton kartons
        kisten gebinde geb colis nb-colis nb-de-colis caisses cajas caja caj cj bultos bulto bult caixas caixa cx
        volumes colli collo cartoni ct dozen doos kartony crates outers trays kartonów kartonnen kratten kästen ktn
        κιβωτίων κούτες cjs cajs fardos cxs casse scatole zgrzewki κόλα κόλλα packs`,
    pack: `pack packing packsize pk size inner συσκευασία συσκ inhalt inh vpe ve vke colisage pcb conditionnement
        cond cdt uc uxc cont contenido formato embalagem emb confezione conf imballo inhoud verpakking opakowanie
        opak packaging content contents format packung gebindegröße packungsgröße contenance contenu condit
        presentación envase conteúdo apresentação contenuto verp zawartość`,
    weight: `weight wt wgt kg kgs kilos kilo lbs βάρος κιλά gewicht poids peso waga masa litres litros nw gw κιλ gew
        pds kgm liter liters litri λίτρα`,
    unit: `unit uom um measure μμ μονάδα μονάδας μονάδος μον μέτρησης μετρ einheit einh me eh unité uv unidad unid
        und ud un uni udm umb medida unidade unità misura eenheid eenh jm miara miary jednostka u-of-m mengeneinheit
        mesure unité-de-vente unità-di-misura`,
    each: `each ea per unitary ανά einzel je pro unitaire par unitario unitaria unitário unitari por stuk jedn
        jednostkowa za`,
    price: `price prices rate cost up mrp rrp rsp sprice uprice τιμή preis epreis ep ek vk prix pu puht puttc tarif
        precio preu prec pvp punit punitario tarifa costo preço pr prç prezzo prz prijs tarief cena msrp srp retail
        wholesale τιμές uvp evp ppc pvc pvttc precios coste preços pmc listino prezzi prijzen ceny ptr pts pvf pvl`,
    amount: `amount amt line-total line-amount line-price line-value value extension extended ext extn αξία ποσό
        betrag wert entgelt gpreis gp montant mt mnt valeur importe import imp monto valor vlr vl vr importo valore
        imponibile bedrag waarde wartość kwota amounts αξίες montants importes valores importi bedragen`,
    total: `total totals tot subtotal sum σύνολο συνολική συνολικό συν gesamt ges summe totale totaal subtotaal
        razem suma`,
    discount: `discount disc dis allowance έκπτωση έκπτωσης έκπτ rabatt rab nachlass remise rem rse réduction réduc
        descuento dto dtos dcto dscto dte bonif desconto sconto sconti sc korting kort rabat upust discounts dsc
        rebate promo savings εκπτώσεις rabatte remises ristourne descuentos descto bonificación descontos opust εκπ
        desc-línea desc-linha`,
    tax: `vat tax taxes gst cgst sgst igst hst cess φπα mwst ust steuer steuersatz tva taxe iva igic impuesto
        impuestos icms ipi iss imposto taxa alíq alíquota btw podatek podatku stawka ptu duty excise pst qst εφκ
        mehrwertsteuer umsatzsteuer accise accises ieps igv itbis ivu accisa accijns akcyza φόρος φόροι`,
    taxCode: `hsn sac hs hts tariff taric cpv zolltarif warennummer douane douanier arancel ncm sh cfop cst csosn
        cest sat clave-prod clave-prod-serv clave-del-producto clave-del-producto-y/o-servicio nomenclatura goederencode pkwiu pkwu pkob cn gtu sww
        customs intrastat unspsc eccn htsus zolltarifnummer nomenclature fracción arancelaria doganale warennr cabys
        commodity-code commodity-no`,
    barcode: `barcode ean ean13 gtin upc isbn γραμμωτός strichcode gencod gencode code-barre code-barres barres
        barras cbarras barre streepjescode kreskowy barcodes ean8 ean14 gtin13 gtin14 eancode apn dun dun14 itf14
        cean kreskowe`,
    description: `description descriptions descr descrip desc name particulars details title activity περιγραφή
        ονομασία bezeichnung bez beschreibung benennung text leistung désignation libellé intitulé dénomination nom
        descripción descripció concepto conceptos concepte detalle denominación nombre descrição designação
        discriminação nome descrizione denominazione omschrijving beschrijving benaming naam nazwa opis desciption
        specification artikeltext kurztext produktname détail glosa especificação descriz omschr wyszczególnienie
        dati-prodotto τίτλος título titel titolo tytuł especialidad dettaglio natura nature`,
    item: `item items product products prod article articles art goods material part model stock service services
        είδος είδους ειδών προϊόν προϊόντος artikel produkt ware produit produits marchandise artículo artículos
        producto productos mercancía modelo artigo produto produtos serviço serviços articolo articoli prodotto
        merce beni towar towaru produktu usługi usługa asortyment itm parts merchandise είδη προϊόντα εμπόρευμα
        εμπορεύματος produkte marchandises mercadería mercancías mercadoria mercadorias artigos prodotti artikelen
        producten goederen towary towarów artykuł artykułu teil teile commodity espèce species variety variedad
        sorte género medicamento médicament specie varietà variété especie modello modell modèle produce soort gewas wine wein wijn`,
    code: `code codes sku ref reference references id pn plu mpn asin catalog catalogue cat-no style κωδικός κωδ
        referenz referenzen bestellnummer bestell-nr best-nr sachnummer código cód codi referencia clave
        identificación codice riferimento referentie kod indeks index symbol skus partno part-number stock-no
        identifier κωδικ pzn matchcode kennung katalog cip identificador cód-interno minsan aic bestelnr bestelcode
        katalogowy nr-kat sygnatura cod-valore codice-valore`,
    number: `# no nr num number n nº αρ αριθμός nummer numéro número nro numer`,
    position: `pos position line ln sl sr sno srno slno sn αα lfd ligne poste línea lín linha seq riga regel lp poz
        lines renglón rigo linia lfd-nr`,
    buyer: `your customer cust buyer client πελάτη ihre kunde kunden kd votre su cliente vostro vs uw klant nabywcy
        klienta odbiorcy customers buyers ihr ihrer käufer acheteur vos comprador sua vostra vosso vossa kupującego
        v-código v-ref s-ref s-código`,
    supplier: `our supplier vendor vend seller προμηθευτή unsere lieferant lieferanten lief notre fournisseur
        nuestra proveedor fornecedor nostro ns fornitore ons onze leverancier dostawcy suppliers sellers unser
        verkäufer vendeur nuestro ntra nosso nossa nostra sprzedawcy`,
    maker: `manufacturer mfr mfg manuf maker make oem oe κατασκευαστή εργοστασίου hersteller herst fabricant
        constructeur fabricante produttore costruttore fabrikant merk producent producenta vpn`,
    aside: `lot batch serial expiry date origin location bin brand colour color notes remarks comments po παρτίδα
        λήξη ημερομηνία προέλευση charge mhd datum termin herkunft farbe bemerkung dlc dluo ddm origine provenance
        marque couleur lote caducidad cad fecha origen marca observaciones albarán validade data lotto scadenza note
        partij tht kleur partia seria uwagi previously previous prev prior already bereits bisher déjà anterior già
        reeds eerder lots batches bbd bbe best-before use-by expires expiration vintage abv warehouse whse aisle loc
        country coo category dept status checked condition αποθήκη χώρα χρώμα παρατηρήσεις σχόλια chargen
        chargennummer seriennummer haltbarkeit ursprung ursprungsland land lager lagerort lagerplatz jahrgang
        lieferschein péremption millésime degré pays emplacement calibre catégorie observations lotes vencimiento
        venc caduca país almacén ubicación añada origem armazém observações obs lotti scad provenienza annata gradi
        colore magazzino herkomst locatie magazijn houdbaarheid opmerking opmerkingen partii serii ważności kraj
        pochodzenia magazyn kolor order-ref order-reference order-id tara tare zapas on-hand cod-tipo codice-tipo
        ubicazione qualität qualité calidad qualità kwaliteit quality grade slot shelf rack καταγωγή commessa
        kommission chantier job passaporto maat potmaat hoogte taille talla taglia rozmiar
        aspetto aspetto-dei-beni aspetto-beni aspetto-esteriore-dei-beni`,
    expiryOrShipped: 'exp',
    qualifier: `net nett gross incl excl inc ex with without of and or the list taxable invoice facture factura
        original now this jetzt nu eur euro euros usd gbp chf pln rm rs inr καθαρή καθ μικτή προ μετά με netto
        brutto inkl exkl ohne mit ht htva ttc brut de du des ou et la neto neta bruto con sin del líquido liq
        ilíquido do dos da com sem di dei della lordo ivato en van lub bez po sprzedaży nette nets excluding
        including exclusive inclusive before after zzgl nach hors après avant antes según przed`,
});
