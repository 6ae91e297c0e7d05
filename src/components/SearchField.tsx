import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_QUERY_LENGTH } from '@/services/search';
import { sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { TextField, type TextFieldProps } from './TextField';
import { Touchable } from './Touchable';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ value, onChangeText, ...props }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      isLabelHidden
      value={value}
      onChangeText={onChangeText}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      leading={<Icon name="search" color="accent" />}
      trailing={
        value !== '' && (
          <Touchable aria-label={t('clearSearch')} onPress={() => onChangeText('')} style={styles.clear}>
            <Icon name="close-circle" color="textSecondary" />
          </Touchable>
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clear: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginRight: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
