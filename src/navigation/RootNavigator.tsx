import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AboutScreen } from '@/screens/about/AboutScreen';
import { AlertsScreen } from '@/screens/alerts/AlertsScreen';
import { DealDetailScreen } from '@/screens/dealDetail/DealDetailScreen';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { OutboxScreen } from '@/screens/outbox/OutboxScreen';
import { PhotoViewerScreen } from '@/screens/photoViewer/PhotoViewerScreen';
import { ReceiptDetailScreen } from '@/screens/receiptDetail/ReceiptDetailScreen';
import { ReceiptReviewScreen } from '@/screens/receiptReview/ReceiptReviewScreen';
import { ReturnsDeskScreen } from '@/screens/returnsDesk/ReturnsDeskScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { TagGuideScreen } from '@/screens/tagGuide/TagGuideScreen';
import { TagReviewScreen } from '@/screens/tagReview/TagReviewScreen';
import { useHomeWarehouseId } from '@/services/device';

import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const hasHomeWarehouse = useHomeWarehouseId() !== null;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hasHomeWarehouse ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="DealDetail" component={DealDetailScreen} />
          <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={{ animation: 'fade' }} />
          <Stack.Screen name="TagReview" component={TagReviewScreen} />
          <Stack.Screen name="ReceiptReview" component={ReceiptReviewScreen} />
          <Stack.Screen name="ReceiptDetail" component={ReceiptDetailScreen} />
          <Stack.Screen name="ReturnsDesk" component={ReturnsDeskScreen} />
          <Stack.Screen name="Alerts" component={AlertsScreen} />
          <Stack.Screen name="Outbox" component={OutboxScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="TagGuide" component={TagGuideScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
