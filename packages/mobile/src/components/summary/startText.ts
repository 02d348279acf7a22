import { startOf, type Game } from '@handball/shared';
import { format } from 'date-fns/format';

export const startText = (game: Game) => format(startOf(game), 'EEE d MMM yyyy, HH:mm');
