export { StudyScreen as default } from '../../src/components/study/StudyScreen';
