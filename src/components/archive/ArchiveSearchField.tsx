import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { RADIUS, SIZES, SPACING, TEXT_STYLES } from '../../../components/theme/tokens';
import { useColors } from '../../../components/theme/useColors';

const MAX_QUERY_LENGTH = 100;

interface ArchiveSearchFieldProps {
  query: string;
  onChange(query: string): void;
  onPickDate(): void;
}

export function ArchiveSearchField({ query, onChange, onPickDate }: ArchiveSearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? colors.primary : colors.outline;
  return (
    <View
      style={[styles.box, { backgroundColor: colors.surface, borderColor }, isFocused && styles.focusedBox]}
    >
      <Icon name="magnify" color="muted" />
      <TextInput
        aria-label={t('archive.search.label')}
        placeholder={t('archive.search.label')}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        value={query}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="search"
        style={[styles.input, { color: colors.text }]}
      />
      {query !== '' && (
        <IconButton icon="close" label={t('archive.search.clear')} onPress={() => onChange('')} />
      )}
      <IconButton
        icon="calendar-outline"
        color="primary"
        label={t('archive.search.pickDate')}
        onPress={onPickDate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS,
    borderWidth: 1,
    padding: 1,
    paddingLeft: SPACING.md + 1,
  },
  focusedBox: { borderWidth: 2, padding: 0, paddingLeft: SPACING.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.button - 4,
    paddingLeft: SPACING.sm,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
