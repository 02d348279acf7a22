import { registerRootComponent } from 'expo';
import { WatchRoot } from './components/app/WatchRoot';

registerRootComponent(WatchRoot);
