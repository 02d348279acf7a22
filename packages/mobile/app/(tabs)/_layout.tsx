export { MainTabs as default } from '../../src/components/app/MainTabs';
