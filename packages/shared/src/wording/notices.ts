export const UNOFFICIAL_NOTICE = 'Handball Referee is an unofficial tool and is not affiliated with any federation.';
