import type { ReactElement, ReactNode } from 'react';

import type { Resource } from '@/services/resource';

import { LoadFailure } from './LoadFailure';
import { ScrollBody } from './ScrollBody';

interface ResourceViewProps<Data> {
  resource: Resource<Data>;
  skeleton: ReactNode;
  offlineMessage?: string;
  children(data: Data): ReactNode;
}

/** A screen's body: the skeleton, the failure with Retry, or `children` once there is data. */
export function ResourceView<Data>({
  resource,
  skeleton,
  offlineMessage,
  children,
}: ResourceViewProps<Data>): ReactElement {
  if (resource.status === 'ready') return <>{children(resource.data)}</>;
  return (
    <ScrollBody>
      {resource.status === 'loading' ? (
        skeleton
      ) : (
        <LoadFailure resource={resource} offlineMessage={offlineMessage} />
      )}
    </ScrollBody>
  );
}
