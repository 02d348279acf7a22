export { GameRoute as default } from '../../../src/components/game/GameRoute';
