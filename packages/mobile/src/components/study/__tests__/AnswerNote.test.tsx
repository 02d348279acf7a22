import { withQuotes } from '@handball/shared';
import { render, screen } from '@testing-library/react-native';
import { AnswerNote } from '../AnswerNote';

const QUESTION = { id: 'q', rule: '7', article: '7:3', options: ['Three', 'Four'], correctIndex: 0, summary: 'Our words.' };
const show = (quotes) => render(<AnswerNote question={withQuotes([QUESTION], quotes)[0]} right={false} />);

test('a quote is shown in quotation marks, with its credit', () => {
    show({ q: 'Their words.' });
    expect(screen.getByTestId('study-answer')).toHaveTextContent(
        /Three.*7:3Summary: Our words.“Their words.”International Handball Federation/
    );
});

test('without a quote the summary is shown as a summary, uncredited', () => {
    show({});
    expect(screen.getByTestId('study-answer')).toHaveTextContent(/7:3Summary: Our words.$/);
});
