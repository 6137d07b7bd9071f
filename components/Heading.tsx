import type { ComponentProps, ReactNode } from 'react';

import { AppText } from './AppText';

interface HeadingProps extends ComponentProps<typeof AppText> {
  level?: 1 | 2;
}

export function Heading({ level = 1, variant = 'title', ...textProps }: HeadingProps): ReactNode {
  return <AppText {...textProps} variant={variant} role="heading" aria-level={level} />;
}
