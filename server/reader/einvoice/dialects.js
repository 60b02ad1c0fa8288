// Where each dialect keeps each fact, as paths without namespace prefixes. The first path that has a value wins.

const under = (parent, ...paths) => paths.map((path) => `${parent}/${path}`);

/** UN/CEFACT Cross Industry Invoice. Its two generations differ only in the names of these containers. */
function crossIndustry({ document, transaction, agreement, totals, lineDelivery, lineTotals }) {
    const seller = `${transaction}/${agreement}/SellerTradeParty`;
    const product = 'SpecifiedTradeProduct';
    const position = 'AssociatedDocumentLineDocument';
    return {
        number: under(document, 'ID'),
        typeCode: under(document, 'TypeCode'),
        date: under(document, 'IssueDateTime/DateTimeString', 'IssueDateTime'),
        supplierName: under(seller, 'Name', 'SpecifiedLegalOrganization/TradingBusinessName'),
        supplierTaxIds: under(seller, 'SpecifiedTaxRegistration/ID'),
        total: under(`${transaction}/${totals}`, 'GrandTotalAmount'),
        lines: `${transaction}/IncludedSupplyChainTradeLineItem`,
        line: {
            id: under(position, 'LineID'),
            parentId: under(position, 'ParentLineID'),
            role: under(position, 'LineStatusReasonCode'),
            code: under(product, 'SellerAssignedID', 'BuyerAssignedID'),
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
    lines: `${kind}Line`,
    line: {
        id: ['ID'],
        parentId: [],
        role: [],
        code: under('Item', 'SellersItemIdentification/ID', 'BuyersItemIdentification/ID'),
        standardId: under('Item', 'StandardItemIdentification/ID'),
        description: [...under('Item', 'Name', 'Description'), 'Note'],
        quantity: [quantity],
        packSize: under('Item', 'PackSizeNumeric'),
        amount: ['LineExtensionAmount'],
    },
});

const zugferd1 = crossIndustry({
    document: 'HeaderExchangedDocument',
    transaction: 'SpecifiedSupplyChainTradeTransaction',
    agreement: 'ApplicableSupplyChainTradeAgreement',
    totals: 'ApplicableSupplyChainTradeSettlement/SpecifiedTradeSettlementMonetarySummation',
    lineDelivery: 'SpecifiedSupplyChainTradeDelivery',
    lineTotals: 'SpecifiedSupplyChainTradeSettlement/SpecifiedTradeSettlementMonetarySummation',
});

const facturX = crossIndustry({
    document: 'ExchangedDocument',
    transaction: 'SupplyChainTradeTransaction',
    agreement: 'ApplicableHeaderTradeAgreement',
    totals: 'ApplicableHeaderTradeSettlement/SpecifiedTradeSettlementHeaderMonetarySummation',
    lineDelivery: 'SpecifiedLineTradeDelivery',
    lineTotals: 'SpecifiedLineTradeSettlement/SpecifiedTradeSettlementLineMonetarySummation',
});

/** Dialects by the name of their root element. */
export const DIALECTS = new Map([
    ['CrossIndustryInvoice', facturX],
    ['CrossIndustryDocument', zugferd1],
    ['Invoice', ubl('Invoice', 'InvoicedQuantity')],
    ['CreditNote', ubl('CreditNote', 'CreditedQuantity')],
]);
