import type { Question } from '../question';
import rule01 from './rule-01.json';
import rule02 from './rule-02.json';
import rule03 from './rule-03.json';
import rule04 from './rule-04.json';
import rule05 from './rule-05.json';
import rule06 from './rule-06.json';
import rule07 from './rule-07.json';
import rule08 from './rule-08.json';
import rule09 from './rule-09.json';
import rule10 from './rule-10.json';
import rule11 from './rule-11.json';
import rule12 from './rule-12.json';
import rule13 from './rule-13.json';
import rule14 from './rule-14.json';
import rule15 from './rule-15.json';
import rule16 from './rule-16.json';
import rule17 from './rule-17.json';
import rule18 from './rule-18.json';

export const QUESTIONS: Question[] = [
    rule01,
    rule02,
    rule03,
    rule04,
    rule05,
    rule06,
    rule07,
    rule08,
    rule09,
    rule10,
    rule11,
    rule12,
    rule13,
    rule14,
    rule15,
    rule16,
    rule17,
    rule18,
].flat();
