import { PRIVACY_NOTICE } from '@tallybay/rules';
import { StyleSheet } from 'react-native';
import { Card } from '../components/cards/index.js';
import { BayText, Notice, Page, SlimHeader } from '../components/common/index.js';
import { space } from '../utils/tokens.js';

export function PrivacyScreen() {
    return (
        <Page header={<SlimHeader title="Privacy notice" />}>
            <Notice icon="shield-checkmark" title="In short" message={PRIVACY_NOTICE.summary} />
            {PRIVACY_NOTICE.sections.map(({ title, paragraphs }) => (
                <Card key={title} style={styles.section}>
                    <BayText variant="subheading" role="heading" aria-level={2}>
                        {title}
                    </BayText>
                    {paragraphs.map((paragraph) => (
                        <BayText key={paragraph} tone="muted">
                            {paragraph}
                        </BayText>
                    ))}
                </Card>
            ))}
        </Page>
    );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
