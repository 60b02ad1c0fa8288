import { Component } from 'react';
import { size } from '../../utils/tokens.js';
import { ActionButton } from '../buttons/ActionButton.js';
import { EmptyBay } from './EmptyBay.js';
import { Logo } from './Logo.js';
import { Page } from './Page.js';
import { TallHeader } from './TallHeader.js';

/** Catches an error in drawing, reports it, and offers to start again from what the phone has stored. */
export class SafetyNet extends Component {
    state = { fallen: false };

    static getDerivedStateFromError() {
        return { fallen: true };
    }

    componentDidCatch(error) {
        this.props.crashReporter.report(error);
    }

    render() {
        if (!this.state.fallen) return this.props.children;
        return (
            <Page
                header={<TallHeader title="Tallybay" emblem={<Logo size={size.discSmall} />} />}
                footer={
                    <ActionButton
                        label="Restart"
                        icon="refresh"
                        onPress={() => this.setState({ fallen: false })}
                    />
                }
            >
                <EmptyBay
                    picture="trouble"
                    title="Something went wrong"
                    message="Every scan you made is saved on this phone. Restart to carry on."
                />
            </Page>
        );
    }
}
