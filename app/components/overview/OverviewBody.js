import { useNavigation } from '@react-navigation/native';
import { useDevice } from '../../contexts/DeviceContext.js';
import { useShift } from '../../contexts/ShiftContext.js';
import { fetchPeriodCsv } from '../../services/reports.js';
import { countOf } from '../../utils/wording.js';
import { RowGroup } from '../cards/index.js';
import { EmptyBay, Notice } from '../common/index.js';
import { ExportRow } from '../reports/index.js';
import { Attention } from './Attention.js';
import { Figures } from './Figures.js';
import { formatSpan } from './periodWords.js';
import { Ranking } from './Ranking.js';
import { TrendCard } from './TrendCard.js';

const deliveriesOf = (count) => countOf(count, 'delivery', 'deliveries');

function supplierEntry({ short, deliveries, shortLines, ...supplier }, open) {
    const [id, name] = supplier.id ? [supplier.id, supplier.name] : ['none', 'No supplier'];
    const detail = `${short} of ${deliveriesOf(deliveries)} short · ${countOf(shortLines, 'line')}`;
    return {
        id,
        name,
        short,
        detail,
        onPress: () => open(`Short from ${name}`, { supplierId: id, outcome: 'short' }),
    };
}

function productEntry({ id, description: name, short, code }, open) {
    const detail = [`Short on ${deliveriesOf(short)}`, code].filter(Boolean).join(' · ');
    return { id, name, short, detail, onPress: () => open(`Short of ${name}`, { shortProductId: id }) };
}

/** One period's figures, each of which opens its receipts. */
export function OverviewBody({ overview }) {
    const navigation = useNavigation();
    const { api } = useShift();
    const { files } = useDevice();

    function open(title, filters, { span = overview, isOfPeriod = true } = {}) {
        const { closedFrom, closedBefore } = isOfPeriod ? span : {};
        navigation.navigate('FigureReceipts', {
            title,
            subtitle: isOfPeriod ? formatSpan(span) : 'At any time',
            filters: { ...filters, closedFrom, closedBefore },
        });
    }

    const attention = <Attention counts={overview.attention} open={open} />;
    if (!overview.deliveries) {
        return (
            <>
                {attention}
                <EmptyBay
                    picture="chart"
                    title="No deliveries in this period"
                    message="A delivery counts here once its receipt is closed."
                />
            </>
        );
    }
    return (
        <>
            <Figures overview={overview} open={open} />
            {attention}
            <TrendCard overview={overview} open={open} />
            {!overview.short && <Notice tone="success" message="Nothing came short in this period." />}
            <Ranking
                title="Suppliers by shortages"
                entries={overview.suppliers.map((one) => supplierEntry(one, open))}
            />
            <Ranking
                title="Most often short"
                entries={overview.products.map((one) => productEntry(one, open))}
            />
            <RowGroup>
                <ExportRow
                    detail="Every line of this period"
                    onExport={async () => files.share(await fetchPeriodCsv(api, overview))}
                />
            </RowGroup>
        </>
    );
}
