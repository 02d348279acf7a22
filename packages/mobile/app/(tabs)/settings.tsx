export { PreferencesScreen as default } from '../../src/components/settings/PreferencesScreen';
