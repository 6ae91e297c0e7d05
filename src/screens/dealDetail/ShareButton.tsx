import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { Deal, Warehouse } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { useToast } from '@/components/Toast';
import { usePlatform } from '@/platform/PlatformContext';
import { useMediaUrl } from '@/services/media';
import { formatMoney } from '@/utils/money';

interface ShareButtonProps {
  deal: Deal;
  warehouse: Warehouse | undefined;
}

/** The system's share dialog takes either text or a file, so the shopper chooses first. */
export function ShareButton({ deal, warehouse }: ShareButtonProps): ReactElement {
  const { t } = useTranslation('deal', { keyPrefix: 'share' });
  const { sharing } = usePlatform();
  const getMediaUrl = useMediaUrl();
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function formatMessage(): string {
    const { description, itemNumber } = deal;
    const lines = [
      t('message', { description, itemNumber, price: formatMoney(deal.price) }),
      warehouse && t('messageWarehouse', { name: warehouse.name, number: warehouse.number }),
      t('messageLink', { url: `tagdrop://deal/${deal.id}` }),
    ];
    return lines.filter(Boolean).join('\n');
  }

  function runShare(share: Promise<void>): void {
    setIsSheetOpen(false);
    share.catch(() => showToast({ message: t('failed') }));
  }

  return (
    <>
      <IconButton
        icon={Platform.OS === 'android' ? 'share-social-outline' : 'share-outline'}
        label={t('open')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('title')} onClose={() => setIsSheetOpen(false)}>
          <RowGroup>
            <ListRow
              title={t('details')}
              subtitle={t('detailsHint')}
              leading={<IconTile name="chatbubble-outline" />}
              onPress={() => runShare(sharing.shareText(formatMessage()))}
            />
            <ListRow
              title={t('photo')}
              subtitle={t('photoHint')}
              leading={<IconTile name="image-outline" />}
              onPress={() => runShare(sharing.sharePhoto(getMediaUrl(deal.photoUrl), deal.description))}
            />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
