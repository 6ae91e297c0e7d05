import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Photo, PhotoKind } from '@/platform/types';
import type { TagDraft } from '@/recognition';

export type ListSegment = 'shopping' | 'watch' | 'receipts';

export type TabParamList = {
  Feed: undefined;
  Search: undefined;
  /** With isAddingPhoto, the next receipt photo extends the stored draft. */
  Scan: { mode?: PhotoKind; isAddingPhoto?: boolean } | undefined;
  Map: undefined;
  Lists: { segment?: ListSegment } | undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  DealDetail: { dealId: string };
  PhotoViewer: { uri: string; headers?: Record<string, string>; description: string };
  /** A new scan, or a rejected outbox entry to correct. */
  TagReview: { photo: Photo; draft: TagDraft; capturedAt: string } | { entryId: string };
  /** Without entryId it opens the stored receipt draft. */
  ReceiptReview: { entryId: string } | undefined;
  ReceiptDetail: { receiptId: string };
  ReturnsDesk: { receiptId: string };
  Alerts: undefined;
  Outbox: undefined;
  Settings: undefined;
  TagGuide: undefined;
  About: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation()
    interface RootParamList extends RootStackParamList {}
  }
}
