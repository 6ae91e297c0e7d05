import { useState } from 'react';

import type { RootStackParamList } from '@/navigation/routes';
import { useOutboxEntry, type Rejection } from '@/services/outbox';

import { getDraftValues, type KnownTagValues } from './tagValues';

/** What the form starts from: a new scan, or a rejected post, which has `entryId` and `rejection`. */
export interface TagSource {
  values: KnownTagValues;
  photoUri: string;
  capturedAt: string | undefined;
  isPerPound: boolean;
  entryId?: string;
  rejection?: Rejection;
}

/** Null when the entry does not exist or is no longer rejected. */
export function useTagSource(params: RootStackParamList['TagReview']): TagSource | null {
  // Publishing replaces the entry while the form is still on screen, so the form keeps its first version.
  const [entry] = useState(useOutboxEntry('entryId' in params ? params.entryId : null));
  if ('draft' in params) {
    const { draft, photo, capturedAt } = params;
    return { values: getDraftValues(draft), photoUri: photo.uri, capturedAt, isPerPound: draft.isPerPound };
  }
  if (entry?.operation.type !== 'createDeal' || !entry.rejection) return null;

  const { capturedAt, ...values } = entry.operation.body;
  return {
    values,
    photoUri: entry.photoUris[0] ?? '',
    // The form cannot edit capturedAt. Without it, the post is dated when it is published.
    capturedAt: 'capturedAt' in entry.rejection.fieldErrors ? undefined : capturedAt,
    isPerPound: false,
    entryId: entry.id,
    rejection: entry.rejection,
  };
}
