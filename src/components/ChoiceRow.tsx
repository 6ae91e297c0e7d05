import type { ReactElement } from 'react';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

interface ChoiceRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** Replaces the subtitle and marks the row. */
  problem?: string;
  onPress(): void;
}

/** A form value that a sheet changes. */
export function ChoiceRow({ icon, title, subtitle, problem, onPress }: ChoiceRowProps): ReactElement {
  const hasProblem = problem !== undefined;
  return (
    <ListRow
      title={title}
      titleColor={hasProblem ? 'warning' : 'text'}
      subtitle={problem ?? subtitle}
      leading={
        <IconTile
          name={hasProblem ? 'alert-circle' : icon}
          tone={hasProblem ? 'warning' : 'accent'}
          size={36}
        />
      }
      onPress={onPress}
    />
  );
}
