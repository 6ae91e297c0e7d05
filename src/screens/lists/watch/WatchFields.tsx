import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { zWatchKind } from '@/api/generated/zod.gen';
import { AppText } from '@/components/AppText';
import { CurrencySign } from '@/components/CurrencySign';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { spacing } from '@/theme';

import type { WatchForm } from './useWatchForm';

export function WatchFields({ form }: { form: WatchForm }): ReactElement {
  const { t } = useTranslation('watch');
  const { values, historyStatus, getError, setValues } = form;

  const getFieldProps = (name: 'itemNumber' | 'lastPrice' | 'description'): TextFieldProps => ({
    label: t(`form.${name}`),
    value: values[name],
    error: getError(name),
    onChangeText: (text) => setValues({ [name]: text }),
  });

  return (
    <>
      <View style={styles.row}>
        <TextField {...getFieldProps('itemNumber')} inputMode="numeric" containerStyle={styles.column} />
        <TextField
          {...getFieldProps('lastPrice')}
          inputMode="decimal"
          leading={<CurrencySign />}
          containerStyle={styles.column}
        />
      </View>
      <TextField
        {...getFieldProps('description')}
        hint={t(`form.history.${historyStatus}`)}
        autoCapitalize="sentences"
      />
      <View style={styles.kind}>
        <AppText variant="captionStrong" color="textSecondary" aria-hidden>
          {t('form.kind')}
        </AppText>
        <SegmentedControl
          label={t('form.kind')}
          options={zWatchKind.options.map((value) => ({ value, label: t(`form.kinds.${value}`) }))}
          value={values.kind}
          onChange={(kind) => setValues({ kind })}
        />
        <AppText variant="caption" color="textSecondary">
          {t(`form.kindHints.${values.kind}`)}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
  kind: { gap: 6 },
});
