import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps } from 'react';

type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

/** On the web, Paper's own icon inside a button is announced as an image without a name. */
export const PAPER_SETTINGS = {
    icon: ({ name, color, size }: { name: string; color?: string; size: number }) => (
        <MaterialCommunityIcons
            aria-hidden
            selectable={false}
            name={name as IconName}
            color={color}
            size={size}
            style={{ lineHeight: size }}
        />
    ),
};
