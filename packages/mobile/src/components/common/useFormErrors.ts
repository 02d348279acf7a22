import { useState } from 'react';

export interface FieldState {
    error?: string;
    focusRequest?: number;
}

/** Keeps a form quiet until it is first sent. From then on messages follow the typing, and each try shows the first of them. */
export function useFormErrors<Field extends string>(errors: Partial<Record<Field, string>> = {}) {
    const [tried, setTried] = useState<{ times: number; firstWrong?: string }>();
    return {
        reveal: () => setTried({ times: (tried?.times ?? 0) + 1, firstWrong: Object.keys(errors)[0] }),
        fieldState: (field: Field): FieldState =>
            tried ? { error: errors[field], focusRequest: tried.firstWrong === field ? tried.times : 0 } : {},
    };
}
