import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createThemedStyles, radii, spacing } from '@/theme';

import { Icon } from './Icon';

const SWIPE_THRESHOLD = 96;

interface SwipeToDeleteProps {
  /** Resets the swipe offset when a list recycles the row for another record. */
  recordId: string;
  onDelete(): void;
  children: ReactNode;
}

/** Wraps a card. Give the card's control getDeleteActionProps too, for screen readers. */
export function SwipeToDelete({ recordId, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  return (
    <ReanimatedSwipeable
      key={recordId}
      rightThreshold={SWIPE_THRESHOLD}
      onSwipeableOpen={onDelete}
      renderRightActions={() => (
        <View style={styles.action}>
          <Icon name="trash-outline" size={24} color="onDiscount" />
        </View>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

export function getDeleteActionProps(label: string, onDelete: () => void): AccessibilityProps {
  return {
    accessibilityActions: [{ name: 'delete', label }],
    onAccessibilityAction: (event) => {
      if (event.nativeEvent.actionName === 'delete') onDelete();
    },
  };
}

const useStyles = createThemedStyles((colors) => ({
  action: {
    flex: 1,
    paddingRight: spacing.xl,
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.discount,
  },
}));
