import { selectLiveMatch } from '@handball/device';
import { router } from 'expo-router';
import { Component, type ReactNode } from 'react';
import { useAppSelector } from '../../state/hooks';
import { FullScreenNote } from './FullScreenNote';

/** Keeps a fault in one screen from reaching the store, so the clock, its alerts and unsaved entries live on. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
    override state = { crashed: false };

    static getDerivedStateFromError() {
        return { crashed: true };
    }

    override render() {
        return this.state.crashed ? <WayBack onLeave={() => this.setState({ crashed: false })} /> : this.props.children;
    }
}

function WayBack({ onLeave }: { onLeave: () => void }) {
    const liveId = useAppSelector((state) => selectLiveMatch(state)?.game.id);
    const goBack = () => {
        router.dismissTo(liveId ? `/game/${liveId}` : '/');
        onLeave();
    };
    return (
        <FullScreenNote
            title="This screen could not be shown"
            message={liveId ? 'Nothing is lost: the game and its clock go on.' : 'Nothing is lost.'}
            action={{ testID: 'crash-back', label: liveId ? 'Back to the game' : 'Back to Games', onPress: goBack }}
        />
    );
}

export const guardScreen = ({ children }: { children: ReactNode }) => <ScreenBoundary>{children}</ScreenBoundary>;
