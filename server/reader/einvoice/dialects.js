// Where each dialect keeps each fact, as paths without namespace prefixes. The first path that has a value wins.

const under = (parent, ...paths) => paths.map((path) => `${parent}/${path}`);

/** UN/CEFACT Cross Industry Invoice. Its two generations differ only in the names of these containers. */
function crossIndustry({ roots, document, transaction, agreement, totals, lineDelivery, lineTotals }) {
    const seller = `${transaction}/${agreement}/SellerTradeParty`;
    const product = 'SpecifiedTradeProduct';
    const position = 'AssociatedDocumentLineDocument';
    return {
        roots,
        number: under(document, 'ID'),
        typeCode: under(document, 'TypeCode'),
        date: under(document, 'IssueDateTime/DateTimeString', 'IssueDateTime'),
        supplierName: under(seller, 'Name', 'SpecifiedLegalOrganization/TradingBusinessName'),
        supplierTaxIds: under(seller, 'SpecifiedTaxRegistration/ID'),
        total: under(`${transaction}/${totals}`, 'GrandTotalAmount'),
        linesTotal: under(`${transaction}/${totals}`, 'LineTotalAmount'),
        lines: `${transaction}/IncludedSupplyChainTradeLineItem`,
        line: {
            id: under(position, 'LineID'),
            parentId: under(position, 'ParentLineID'),
            parts: [],
            role: under(position, 'LineStatusReasonCode'),
            code: under(product, 'SellerAssignedID'),
            otherCode: under(product, 'BuyerAssignedID', 'IndustryAssignedID', 'ID'),
            standardId: under(product, 'GlobalID'),
            description: [...under(product, 'Name', 'Description'), `${position}/IncludedNote/Content`],
            quantity: under(lineDelivery, 'BilledQuantity'),
            packSize: under(lineDelivery, 'PerPackageUnitQuantity'),
            amount: under(lineTotals, 'LineTotalAmount'),
        },
    };
}

/** OASIS UBL, which Peppol and one syntax of XRechnung use. */
const ubl = (kind, quantity) => ({
    roots: [kind, `SelfBilled${kind}`],
    number: ['ID'],
    typeCode: [`${kind}TypeCode`],
    date: ['IssueDate'],
    supplierName: under(
        'AccountingSupplierParty/Party',
        'PartyLegalEntity/RegistrationName',
        'PartyName/Name',
        'PartyTaxScheme/RegistrationName',
    ),
    supplierTaxIds: ['AccountingSupplierParty/Party/PartyTaxScheme/CompanyID'],
    total: under('LegalMonetaryTotal', 'TaxInclusiveAmount', 'LineExtensionAmount'),
    linesTotal: ['LegalMonetaryTotal/LineExtensionAmount'],
    lines: `${kind}Line`,
    line: {
        id: ['ID'],
        parentId: [],
        parts: [`Sub${kind}Line`],
        role: [],
        code: under('Item', 'SellersItemIdentification/ID'),
        otherCode: under('Item', 'BuyersItemIdentification/ID', 'ManufacturersItemIdentification/ID'),
        standardId: under('Item', 'StandardItemIdentification/ID'),
        description: [...under('Item', 'Name', 'Description'), 'Note'],
        quantity: [quantity],
        packSize: under('Item', 'PackSizeNumeric'),
        amount: ['LineExtensionAmount'],
    },
});

const zugferd1 = crossIndustry({
    // The release candidate, which some programs went on writing, has the same root as UBL.
    roots: ['CrossIndustryDocument', 'Invoice'],
    document: 'HeaderExchangedDocument',
    transaction: 'SpecifiedSupplyChainTradeTransaction',
    agreement: 'ApplicableSupplyChainTradeAgreement',
    totals: 'ApplicableSupplyChainTradeSettlement/SpecifiedTradeSettlementMonetarySummation',
    lineDelivery: 'SpecifiedSupplyChainTradeDelivery',
    lineTotals: 'SpecifiedSupplyChainTradeSettlement/SpecifiedTradeSettlementMonetarySummation',
});

const facturX = crossIndustry({
    roots: ['CrossIndustryInvoice'],
    document: 'ExchangedDocument',
    transaction: 'SupplyChainTradeTransaction',
    agreement: 'ApplicableHeaderTradeAgreement',
    totals: 'ApplicableHeaderTradeSettlement/SpecifiedTradeSettlementHeaderMonetarySummation',
    lineDelivery: 'SpecifiedLineTradeDelivery',
    lineTotals: 'SpecifiedLineTradeSettlement/SpecifiedTradeSettlementLineMonetarySummation',
});

export const DIALECTS = [
    facturX,
    zugferd1,
    ubl('Invoice', 'InvoicedQuantity'),
    ubl('CreditNote', 'CreditedQuantity'),
];
