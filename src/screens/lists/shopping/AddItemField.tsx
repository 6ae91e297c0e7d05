import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { TextField } from '@/components/TextField';
import { Touchable } from '@/components/Touchable';
import { useSaveAction } from '@/components/useSaveAction';
import { useShoppingActions } from '@/services/shopping';
import { sizes, spacing } from '@/theme';

import { MAX_TITLE_LENGTH, titleFormSchema } from './titleForm';

export function AddItemField(): ReactElement {
  const { t } = useTranslation('shopping', { keyPrefix: 'add' });
  const { addShoppingItem } = useShoppingActions();
  const runSave = useSaveAction();
  const [text, setText] = useState('');
  const title = titleFormSchema.safeParse({ title: text }).data?.title;

  async function addItem(): Promise<void> {
    if (title === undefined) return;
    // Clearing first keeps a second submit from adding the item twice.
    setText('');
    if (!(await runSave(addShoppingItem(title)))) setText(text);
  }

  return (
    <TextField
      label={t('label')}
      isLabelHidden
      placeholder={t('label')}
      value={text}
      onChangeText={setText}
      maxLength={MAX_TITLE_LENGTH}
      // The keyboard stays open for the next item, and closes on a blank one.
      submitBehavior={title === undefined ? 'blurAndSubmit' : 'submit'}
      onSubmitEditing={addItem}
      leading={<Icon name="add" size={22} color="accent" />}
      trailing={
        title !== undefined && (
          <Touchable aria-label={t('submit')} onPress={addItem} style={styles.submit}>
            <Icon name="arrow-up-circle" size={32} color="accent" />
          </Touchable>
        )
      }
      containerStyle={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  submit: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginRight: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
