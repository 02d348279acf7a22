import { EmptyNote } from '../common/EmptyNote';

export function StudyScreen() {
    return <EmptyNote icon="school-outline" title="No questions yet" />;
}
