export { PresetFormScreen as default } from '../../src/components/presets/PresetFormScreen';
