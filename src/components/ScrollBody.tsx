import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '@/theme';

/** Keeps a field's error message visible under the focused input. */
const FOCUSED_FIELD_MARGIN = 48;

interface ScrollBodyProps extends Pick<ScrollViewProps, 'refreshControl' | 'contentContainerStyle'> {
  children: ReactNode;
  /** The screen's main actions. They stay at the bottom, above the keyboard. */
  footer?: ReactNode;
}

/** A screen's padded, scrolling content. It keeps the focused field clear of the keyboard and the footer. */
export function ScrollBody({
  children,
  footer,
  contentContainerStyle,
  ...props
}: ScrollBodyProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isInTab ? 0 : insets.bottom;

  return (
    <>
      <KeyboardAwareScrollView
        tabIndex={0}
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: footer ? spacing.lg : bottomInset + spacing.xxl },
          contentContainerStyle,
        ]}
        {...props}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
            style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.md, gap: spacing.md },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    gap: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.bar,
  },
}));
