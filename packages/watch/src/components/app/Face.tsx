import { scoreLabel, scoreOf } from '@handball/shared';
import { useWatchSelector } from '../../state/store';
import { FaceNote } from '../common/FaceNote';
import { GameFace } from './GameFace';
import { StatusLine } from './StatusLine';

export function Face() {
    return (
        <>
            <StatusLine />
            <Content />
        </>
    );
}

function Content() {
    const match = useWatchSelector((state) => state.currentGame?.match);
    const { paired, locked } = useWatchSelector((state) => state.watchLink);
    if (match?.game.status === 'finished')
        return <FaceNote title={`Final ${scoreLabel(scoreOf(match))}`} message="Kept here until the phone has it." />;
    if (match) return <GameFace key={match.game.id} />;
    if (locked) return <FaceNote title="No game" message="The watch is part of the paid tier. See Settings on the phone." />;
    return <FaceNote title="No game" message={paired ? 'Start a game on the phone.' : 'Open the app on the phone.'} />;
}
