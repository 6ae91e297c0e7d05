import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Rejection } from '@/services/outbox';

import { Notice } from './Notice';

const PHOTO_ERROR_CODES = ['photo_missing', 'photo_not_found', 'photo_too_large', 'payload_too_large'];
const PHOTO_FIELD_PATTERN = /^(file|photoUrl|imageUrl|additionalImageUrls)/;

export function isPhotoRejection({ code, fieldErrors }: Rejection): boolean {
  return (
    PHOTO_ERROR_CODES.includes(code ?? '') ||
    Object.keys(fieldErrors).some((path) => PHOTO_FIELD_PATTERN.test(path))
  );
}

interface RejectionNoticeProps {
  rejection: Rejection;
  /** Whether the form shows any of the rejection's field errors. */
  hasInlineErrors: boolean;
}

/** Heads a form that corrects a rejected outbox entry. */
export function RejectionNotice({ rejection, hasInlineErrors }: RejectionNoticeProps): ReactElement {
  const { t } = useTranslation('scan');

  function getMessage(): string {
    if (isPhotoRejection(rejection)) return t('rejection.photo');
    if (rejection.code === 'record_limit_reached') return rejection.detail;
    return t(hasInlineErrors ? 'rejection.fields' : 'rejection.other');
  }

  return <Notice icon="alert-circle" tone="danger" title={t('rejection.title')} message={getMessage()} />;
}
